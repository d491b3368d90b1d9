import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { dayNumber } from "../../rules/days";
import { dayState } from "../../rules/effort";
import DayCells from "../charts/DayCells";
import { counted } from "../goals/useEffort";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";

const DAYS = 7;
const STEP = { x: 10, y: 14 };
const CELL = { x: 8, y: 14 };

/** "0 days, best 79", or "80 days  New best". */
const Run = ({
  streak: { current, best, isRecord },
  text,
  testID,
  isQuiet,
  lines = 1,
  style,
}) => {
  const { t } = useLocale();
  const quiet = { kind: "detail", tone: "muted" };
  return (
    <Label {...quiet} numberOfLines={lines} style={style}>
      <Label
        testID={testID}
        {...(current && !isQuiet ? { kind: "detailBold" } : quiet)}
      >
        {counted(t, text, current)}
      </Label>
      {!isQuiet &&
        current === 0 &&
        best > 0 &&
        t("counts.separator") + t("streak.best", { total: best })}
      {!isQuiet && isRecord && (
        <Label
          kind="detailBold"
          tone="primary"
        >{`\u2002${t("streak.newBest")}`}</Label>
      )}
    </Label>
  );
};

/** The last seven days and the streak. A weekly aim leads with its week. Each fact keeps to one line, whose place depends on the width alone. */
const CardEffort = ({ effort, color }) => {
  const { t } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const today = dayNumber(useSelector(selectToday));
  const { week, dayStreak } = effort;

  const states = Array.from({ length: DAYS }, (_, index) =>
    dayState(effort, today - DAYS + 1 + index),
  );
  const fact = [styles.fact, { flexBasis: 130 * fontScale }];

  const isLit = dayStreak.current > 0;
  const flame = (
    <Icon
      aria-hidden={false}
      role="img"
      aria-label={t("goal.currentStreak")}
      name={isLit ? "flame" : "flame-outline"}
      size={14}
      tone={isLit ? "flame" : "muted"}
    />
  );
  // Large text wraps, since it would otherwise be cut short.
  const lines = fontScale > 1.3 ? 0 : 1;
  const days = {
    lines,
    testID: "goal-streak",
    text: "common.days",
    streak: dayStreak,
  };

  const isNarrow = width / fontScale < 360;
  const quietDays = (
    <View style={styles.pair}>
      {flame}
      <Run {...days} isQuiet />
    </View>
  );
  // "In a row" gives way to a remark on the run.
  const isPlain = week && !week.streak.isRecord && week.streak.current > 0;

  return (
    <View style={styles.facts}>
      <DayCells
        rows={[states]}
        columns={DAYS}
        step={STEP}
        cell={CELL}
        color={color}
      />
      {week ? (
        <>
          {isNarrow && quietDays}
          <Label
            testID="goal-week"
            kind="detailBold"
            numberOfLines={lines}
            style={fact}
          >
            {t("week.count", { done: week.count, total: week.aim })}
          </Label>
          <View style={styles.ownLine}>
            {week.streak.best === 0 ? (
              <Label
                kind="detail"
                tone="muted"
                numberOfLines={1}
                style={styles.shrinking}
              >
                {t("week.aim", { count: week.aim })}
              </Label>
            ) : (
              <Run
                testID="goal-weeks"
                lines={lines}
                text={isPlain ? "inARow.weeks" : "common.weeks"}
                streak={week.streak}
                style={styles.shrinking}
              />
            )}
            {!isNarrow && quietDays}
          </View>
        </>
      ) : (
        <View style={fact}>
          {flame}
          <Run {...days} style={styles.shrinking} />
        </View>
      )}
    </View>
  );
};

export default CardEffort;

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 5,
  },

  fact: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
  },
  ownLine: {
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  pair: { flexDirection: "row", alignItems: "center", gap: 4 },
  shrinking: { flexShrink: 1 },
});

import { StyleSheet, useWindowDimensions, View } from "react-native";
import { dayFromNumber } from "../../rules/days";
import { pauseOn } from "../../rules/pauses";
import { useLocale } from "../providers/contexts";
import FigureText from "../ui/FigureText";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import FactPair from "./FactPair";
import RecentDays from "./RecentDays";

/** A flame and "55 days". */
const DayStreak = ({ count }) => {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const isLit = Boolean(count);
  return (
    <View style={[styles.streak, { flexBasis: 80 * fontScale }]}>
      <Icon
        aria-hidden={false}
        role="img"
        aria-label={t("goal.currentStreak")}
        name={isLit ? "flame" : "flame-outline"}
        size={13}
        tone={isLit ? "flame" : "muted"}
      />
      <Label
        testID="goal-streak"
        kind={isLit ? "factBold" : "fact"}
        tone={isLit ? "text" : "muted"}
        style={styles.shrinking}
      >
        {t("common.days", { count })}
      </Label>
    </View>
  );
};

/** "1 of 3 this week, 14 in a row". */
const PeriodStreak = ({ effort: { rhythm, thisPeriod, streak } }) => {
  const { t } = useLocale();
  return (
    <FactPair
      testID="goal-period-streak"
      remark={streak ? t("streak.short", { total: streak }) : null}
      room={t("streak.short", { total: 10 }).length}
    >
      <FigureText
        testID="goal-period"
        message={`thisPeriod.${rhythm.per}`}
        figure={t("common.outOf", thisPeriod)}
      />
    </FactPair>
  );
};

/** A card's second line: the last seven days, or the end of its time off, and one streak. */
const CardEffort = ({ goal, effort }) => {
  const { t, format } = useLocale();
  const today = dayFromNumber(effort.end);
  const pausedUntil = pauseOn(goal, today)?.to;
  return (
    <View style={styles.line}>
      {pausedUntil ? (
        <Label
          testID="goal-time-off"
          kind="fact"
          tone="muted"
          style={styles.timeOff}
        >
          {t("timeOff.until", { date: format.nearDay(pausedUntil, today) })}
        </Label>
      ) : (
        <RecentDays effort={effort} color={goal.color} />
      )}
      {effort.thisPeriod ? (
        <PeriodStreak effort={effort} />
      ) : (
        <DayStreak count={effort.streak} />
      )}
    </View>
  );
};

export default CardEffort;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 1,
    rowGap: 4,
  },
  streak: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
  },
  timeOff: { flexShrink: 1, marginEnd: 5 },
  shrinking: { flexShrink: 1 },
});

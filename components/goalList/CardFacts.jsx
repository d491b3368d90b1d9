import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { washOf } from "../../constants/theme";
import { selectMeasure } from "../../redux/selectors/progress";
import { dayFromNumber } from "../../rules/days";
import { isOverdue } from "../../rules/measure";
import { useMeasureText } from "../goals/useMeasureText";
import { useWaitingText } from "../goals/useWaitingText";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import CardEffort from "./CardEffort";
import CardTotal from "./CardTotal";

/** A total of more characters than this, as in "31,440 of 50,000 words", fills its line with its pace. */
const TOTAL_CHARS = 18;

const Fact = (label) => (
  <Label kind="fact" tone="muted" style={styles.fact} {...label} />
);

const TargetDate = ({ goal, isLate, today }) => {
  const colors = useTheme();
  const { t, format } = useLocale();
  const date = format.nearDay(goal.targetDate, today);
  if (!isLate) return <Fact>{date}</Fact>;
  return (
    <Label
      kind="factBold"
      tone="error"
      style={[styles.badge, { backgroundColor: washOf(colors.error, colors) }]}
    >
      {t("goals.overdueSince", { date })}
    </Label>
  );
};

/**
 * The lines under a card's title: the streak, then the progress and the target date. A goal that
 * has not started says only when it does, and "Any time" has no streak. A long total moves the
 * target date up beside the streak, so that the card keeps to two lines.
 */
const CardFacts = ({ goal, effort }) => {
  const { t } = useLocale();
  const { standingText } = useMeasureText();
  const measure = useSelector((state) => selectMeasure(state, goal));
  const waitingText = useWaitingText(goal, effort);
  const waiting = waitingText && (
    <Fact testID="goal-waiting">{waitingText}</Fact>
  );

  let upper = waiting;
  let lower = measure && <CardTotal goal={goal} measure={measure} />;
  if (effort.start > effort.end) {
    upper = null;
    lower = waiting;
  } else if (effort.unit) {
    upper = (
      <CardEffort effort={effort} color={goal.color} pauseText={waiting} />
    );
  } else if (!upper && !lower) {
    lower = (
      <Fact testID="goal-check-ins">
        {t("counts.checkIns", { count: effort.checkIns })}
      </Fact>
    );
  }

  const today = dayFromNumber(effort.end);
  const isLate = isOverdue(goal, measure, today);
  const date = goal.targetDate && (
    <TargetDate goal={goal} isLate={isLate} today={today} />
  );
  const isDateAbove =
    date &&
    !isLate &&
    upper &&
    measure &&
    standingText(measure).length > TOTAL_CHARS;
  if (isDateAbove) {
    upper = (
      <View style={styles.line}>
        <View style={layout.fill}>{upper}</View>
        {date}
      </View>
    );
  }

  return (
    <>
      {upper}
      {(lower || date) && (
        <View style={styles.line}>
          {lower}
          {!isDateAbove && date}
        </View>
      )}
    </>
  );
};

export default CardFacts;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 1,
    rowGap: 4,
  },
  fact: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    borderRadius: 10,
    paddingHorizontal: 8,
    overflow: "hidden",
  },
});

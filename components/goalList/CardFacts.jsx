import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { washOf } from "../../constants/theme";
import { selectMeasure } from "../../redux/selectors/progress";
import { dayFromNumber } from "../../rules/days";
import { isOverdue } from "../../rules/measure";
import { useWaitingText } from "../goals/useWaitingText";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import CardEffort from "./CardEffort";
import CardTotal from "./CardTotal";

const Fact = (label) => (
  <Label kind="fact" tone="muted" style={styles.fact} {...label} />
);

const TargetDate = ({ goal, measure, today }) => {
  const colors = useTheme();
  const { t, format } = useLocale();
  const date = format.nearDay(goal.targetDate, today);
  if (!isOverdue(goal, measure, today)) return <Fact>{date}</Fact>;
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
 * has not started says only when it does, and "Any time" has no streak.
 */
const CardFacts = ({ goal, effort }) => {
  const { t } = useLocale();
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

  return (
    <>
      {upper}
      {(lower || goal.targetDate) && (
        <View style={styles.line}>
          {lower}
          {goal.targetDate && (
            <TargetDate
              goal={goal}
              measure={measure}
              today={dayFromNumber(effort.end)}
            />
          )}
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

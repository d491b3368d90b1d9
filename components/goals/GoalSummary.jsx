import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import {
  selectBestStreak,
  selectCurrentStreak,
} from "../../redux/selectors/checkIns";
import { selectSubGoals } from "../../redux/selectors/goals";
import { daysBetween } from "../../rules/days";
import {
  countDone,
  isCompleted,
  isOverdue,
  progressPercent,
} from "../../rules/progress";
import ProgressRing from "../charts/ProgressRing";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import StreakBox from "./StreakBox";

/** A title longer than this may be cut short in the header, so it is repeated whole. */
const HEADER_CHARS = 30;

const timeLeft = (t, days) => {
  if (days === 0) return t("goal.dueToday");
  return t(days > 0 ? "goal.daysLeft" : "goal.daysOverdue", {
    count: Math.abs(days),
  });
};

const GoalSummary = ({ goal }) => {
  const { t, format } = useLocale();
  const today = useSelector(selectToday);
  const subGoals = useSelector((state) => selectSubGoals(state, goal.id));
  const isActive = !isCompleted(goal);
  const steps =
    subGoals.length > 0 && isActive
      ? t("goal.steps", { done: countDone(subGoals), total: subGoals.length })
      : null;

  return (
    <View style={styles.summary}>
      {goal.title.length > HEADER_CHARS && (
        <Label kind="title">{goal.title}</Label>
      )}
      <View style={styles.figures}>
        <ProgressRing
          percent={progressPercent(goal, subGoals)}
          color={goal.color}
          caption={steps}
        />
        <View style={styles.streaks}>
          {isActive && (
            <StreakBox
              testID="current-streak"
              label={t("goal.currentStreak")}
              selectStreak={selectCurrentStreak}
              goalId={goal.id}
            />
          )}
          <StreakBox
            testID="best-streak"
            label={t("goal.bestStreak")}
            selectStreak={selectBestStreak}
            goalId={goal.id}
          />
        </View>
      </View>
      {Boolean(goal.description) && (
        <Label tone="muted">{goal.description}</Label>
      )}
      {goal.targetDate && (
        <View style={styles.target}>
          <Icon name="flag-outline" size={14} tone="muted" />
          <Label kind="detail" tone="muted">
            {t("goal.target", { date: format.day(goal.targetDate, "medium") })}
          </Label>
          {isActive && (
            <Label
              kind="alert"
              tone={isOverdue(goal, today) ? "error" : "text"}
            >
              {timeLeft(t, daysBetween(today, goal.targetDate))}
            </Label>
          )}
        </View>
      )}
    </View>
  );
};

export default GoalSummary;

const styles = StyleSheet.create({
  summary: { gap: 12 },
  figures: { flexDirection: "row", alignItems: "center", gap: 18 },
  streaks: { flex: 1, gap: 8 },
  target: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
});

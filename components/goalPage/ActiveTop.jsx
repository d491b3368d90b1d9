import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { selectPercent, selectSubGoals } from "../../redux/selectors/goals";
import { findCheckIn } from "../../rules/checkIns";
import { daysBetween } from "../../rules/days";
import { isSetAside } from "../../rules/goals";
import { countDone } from "../../rules/progress";
import ProgressRing from "../charts/ProgressRing";
import { useNoteEditor } from "../goals/useCheckIn";
import { counted, useEffort } from "../goals/useEffort";
import { useLocale } from "../providers/contexts";
import Figure, { Figures } from "../ui/Figure";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import LinkRow from "../ui/LinkRow";
import { Resume } from "./GoalMenu";
import WeekStrip from "./WeekStrip";

const Ring = ({ goal }) => {
  const { t } = useLocale();
  const percent = useSelector((state) => selectPercent(state, goal));
  const steps = useSelector((state) => selectSubGoals(state, goal.id));
  const caption =
    percent !== null &&
    t("common.outOf", { done: countDone(steps), total: steps.length });
  return (
    <ProgressRing percent={percent} color={goal.color} caption={caption} />
  );
};

/** The streaks first. With a weekly aim those are the weeks', and the days' follow in small print. */
const Efforts = ({ goal, ring }) => {
  const { t, format, listOf } = useLocale();
  const { week, dayStreak, total, keptPercent } = useEffort(goal);
  const { color } = goal;
  const days = (count) => counted(t, "common.days", count);
  const bestLabel = dayStreak.isRecord
    ? t("streak.newBest")
    : t("goal.bestStreak");
  const { current, best, isRecord } = week ? week.streak : dayStreak;
  const weeksLabel = isRecord
    ? t("streak.newBest")
    : best > current && t("streak.best", { total: best });

  const leading = week
    ? [
        [
          "week-count",
          t("common.outOf", { done: week.count, total: week.aim }),
          t("week.this"),
        ],
        [
          "week-streak",
          counted(t, "common.weeks", week.streak.current),
          listOf([t("week.inARow"), weeksLabel].filter(Boolean)),
        ],
      ]
    : [
        ["current-streak", days(dayStreak.current), t("goal.currentStreak")],
        ["best-streak", days(dayStreak.best), bestLabel],
      ];
  const following = [
    ["total-check-ins", format.number(total), t("day.checkIns")],
    [
      "kept-percent",
      format.percent(keptPercent),
      t(week ? "week.kept" : "history.kept"),
    ],
  ];
  const figures = (list, style) => (
    <Figures style={style}>
      {list.map(([testID, value, label]) => (
        <Figure
          key={testID}
          {...{ testID, value, label, color }}
          isWide={Boolean(style)}
        />
      ))}
    </Figures>
  );

  return (
    <>
      {ring ? (
        <View style={styles.beside}>
          {ring}
          {figures(leading, styles.column)}
        </View>
      ) : (
        figures(leading)
      )}
      {figures(following)}
      {week && (
        <Label kind="detail" tone="muted">
          {`${t("goal.currentStreak")}: `}
          <Label testID="current-streak" kind="detail" tone="muted">
            {days(dayStreak.current)}
          </Label>
          {`${t("counts.separator")}${t("goal.bestStreak")}: `}
          <Label testID="best-streak" kind="detail" tone="muted">
            {days(dayStreak.best)}
          </Label>
        </Label>
      )}
    </>
  );
};

const Target = ({ date }) => {
  const { t, say } = useLocale();
  const left = daysBetween(useSelector(selectToday), date);
  const key = left > 0 ? "goal.daysLeft" : "goal.daysOverdue";
  return (
    <View style={styles.target}>
      <Icon name="flag-outline" size={14} tone="muted" />
      <Label kind="detail" tone="muted">
        {say("goal.target", { day: date })}
      </Label>
      <Label kind="detailBold" tone={left < 0 ? "error" : "text"}>
        {left ? t(key, { count: Math.abs(left) }) : t("goal.dueToday")}
      </Label>
    </View>
  );
};

const TodaysNote = ({ goalId }) => {
  const { t } = useLocale();
  const date = useSelector(selectToday);
  const checkIn = useSelector(({ records }) =>
    findCheckIn(records, goalId, date),
  );
  const editNote = useNoteEditor();
  return (
    <LinkRow
      testID="today-note"
      icon="create-outline"
      title={
        checkIn?.note || t(checkIn ? "checkIn.noteToday" : "checkIn.withNote")
      }
      isAction
      titleLines={1}
      accessibilityHint={t("checkIn.note")}
      onPress={() => editNote(checkIn ?? { goalId, date })}
    />
  );
};

/** What stands above an active goal's sub-goals. */
const ActiveTop = ({ goal, showsTitle, hasSteps }) => (
  <View style={styles.top}>
    {showsTitle && (
      <Label role="heading" kind="heading">
        {goal.title}
      </Label>
    )}
    <Efforts goal={goal} ring={hasSteps && <Ring goal={goal} />} />
    {Boolean(goal.description) && (
      <Label tone="muted">{goal.description}</Label>
    )}
    {goal.targetDate && <Target date={goal.targetDate} />}
    <WeekStrip goal={goal} />
    {isSetAside(goal) ? (
      <Resume goal={goal} />
    ) : (
      <TodaysNote goalId={goal.id} />
    )}
  </View>
);

export default ActiveTop;

const styles = StyleSheet.create({
  top: { gap: 8 },
  beside: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
  },
  column: { flexGrow: 1, flexBasis: 130 },
  target: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
});

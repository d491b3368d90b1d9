import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import {
  selectCountMeasure,
  selectPaceLine,
  selectPercent,
  selectSubGoalMeasure,
} from "../../redux/selectors/progress";
import { findCheckIn } from "../../rules/checkIns";
import { daysBetween } from "../../rules/days";
import { isSetAside, pauseOn } from "../../rules/pauses";
import PaceChart from "../charts/PaceChart";
import ProgressRing from "../charts/ProgressRing";
import { useCheckInDetail } from "../goals/useCheckInDetail";
import { useCheckIn } from "../goals/useCheckIn";
import { useLocale } from "../providers/contexts";
import Figure, { Figures } from "../ui/Figure";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import LinkRow from "../ui/LinkRow";
import Notice from "../ui/Notice";
import CheckInStrip from "./CheckInStrip";
import { Resume } from "./GoalMenu";
import { useFigures } from "./useFigures";

const Ring = ({ goal }) => {
  const { t } = useLocale();
  const percent = useSelector((state) => selectPercent(state, goal));
  const measure = useSelector(
    (state) =>
      selectSubGoalMeasure(state, goal) ?? selectCountMeasure(state, goal),
  );
  const caption =
    percent !== null &&
    measure &&
    t("common.outOf", { done: measure.total, total: measure.target });
  return (
    <ProgressRing percent={percent} color={goal.color} caption={caption} />
  );
};

const LeadingFigures = ({ goal }) => {
  const { hasRing, leading } = useFigures(goal);
  const figures = leading.map(({ testID, value, label }) => (
    <Figure
      key={testID}
      testID={testID}
      value={value}
      label={label}
      color={goal.color}
      isWide={hasRing}
    />
  ));
  if (!hasRing) return <Figures>{figures}</Figures>;
  return (
    <View style={styles.beside}>
      <Ring goal={goal} />
      <Figures style={styles.column}>{figures}</Figures>
    </View>
  );
};

const Pace = ({ goal, today }) => {
  const line = useSelector((state) => selectPaceLine(state, goal));
  return (
    line?.pace && <PaceChart line={line} today={today} color={goal.color} />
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

/** Today's amount and note, or the offer to add them. */
const TodaysNote = ({ goal, today }) => {
  const { t } = useLocale();
  const checkIn = useSelector(({ records }) =>
    findCheckIn(records, goal.id, today),
  );
  const detail = useCheckInDetail(goal, checkIn);
  const { edit } = useCheckIn(goal, { isOnGoalPage: true });

  let title = detail;
  if (!checkIn) title = t("checkIn.withNote");
  else if (!detail) title = t("checkIn.noteToday");
  else if (!checkIn.note) title = t("checkIn.amountToday", { amount: detail });
  return (
    <LinkRow
      testID="today-note"
      icon="create-outline"
      title={title}
      isAction
      titleLines={1}
      accessibilityHint={t("checkIn.note")}
      onPress={() => edit()}
    />
  );
};

/** What stands above an active goal's sub-goals. It begins with the goal's `name` where the header has no room for that. */
const ActiveTop = ({ goal, name }) => {
  const { say } = useLocale();
  const today = useSelector(selectToday);
  const pausedUntil = pauseOn(goal, today)?.to;
  return (
    <View style={styles.top}>
      {name && (
        <Label role="heading" kind="heading">
          {name}
        </Label>
      )}
      <LeadingFigures goal={goal} />
      <Pace goal={goal} today={today} />
      {Boolean(goal.description) && (
        <Label tone="muted">{goal.description}</Label>
      )}
      {goal.targetDate && <Target date={goal.targetDate} />}
      {pausedUntil && (
        <Notice icon="pause">
          {say("timeOff.until", { day: pausedUntil })}
        </Notice>
      )}
      <CheckInStrip goal={goal} />
      {isSetAside(goal) ? (
        <Resume goal={goal} />
      ) : (
        <TodaysNote goal={goal} today={today} />
      )}
    </View>
  );
};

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

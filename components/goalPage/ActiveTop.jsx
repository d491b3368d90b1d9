import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import {
  selectMeasure,
  selectPace,
  selectPercent,
} from "../../redux/selectors/progress";
import { findCheckIn } from "../../rules/checkIns";
import { daysBetween } from "../../rules/days";
import { isCountReached, isLatest } from "../../rules/measure";
import { isSetAside, pauseOn } from "../../rules/pauses";
import PaceChart from "../charts/PaceChart";
import ProgressRing from "../charts/ProgressRing";
import { useCheckInDetail } from "../goals/useCheckInDetail";
import { useCheckIn } from "../goals/useCheckIn";
import { useEffort } from "../goals/useEffort";
import { useWaitingText } from "../goals/useWaitingText";
import { useLocale } from "../providers/contexts";
import Figure, { Figures } from "../ui/Figure";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import LinkRow from "../ui/LinkRow";
import Notice from "../ui/Notice";
import CheckInStrip from "./CheckInStrip";
import { Resume } from "./GoalMenu";
import { useFigures } from "./useFigures";

const Ring = ({ goal, measure }) => {
  const { t, format } = useLocale();
  const percent = useSelector((state) => selectPercent(state, goal));
  const { total, target, unit } = measure;
  // "84.2 of 80" would say nothing of a weight.
  const caption = isLatest(measure)
    ? format.amount(total, unit)
    : t("common.outOf", { done: total, total: target });
  return (
    <ProgressRing
      percent={percent}
      color={goal.color}
      caption={percent !== null && caption}
    />
  );
};

const LeadingFigures = ({ goal, measure }) => {
  const { leading } = useFigures(goal);
  const hasRing = measure !== null;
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
      <Ring goal={goal} measure={measure} />
      <Figures style={styles.column}>{figures}</Figures>
    </View>
  );
};

/** The target date and, unless a count `isReached`, how far off it is. */
const Target = ({ date, today, isReached }) => {
  const { t, say } = useLocale();
  const left = daysBetween(today, date);
  const key = left > 0 ? "goal.daysLeft" : "goal.daysOverdue";
  return (
    <View style={styles.target}>
      <Icon name="flag-outline" size={14} tone="muted" />
      <Label kind="detail" tone="muted">
        {say("goal.target", { day: date })}
      </Label>
      {!isReached && (
        <Label kind="detailBold" tone={left < 0 ? "error" : "text"}>
          {left ? t(key, { count: Math.abs(left) }) : t("goal.dueToday")}
        </Label>
      )}
    </View>
  );
};

/** When the goal starts, or until when it is paused. A pause's words open its edit. */
const Waiting = ({ goal, today }) => {
  const navigation = useNavigation();
  const effort = useEffort(goal);
  const text = useWaitingText(goal, effort);
  if (!text) return null;
  if (effort.start > effort.end)
    return <Notice icon="calendar-outline">{text}</Notice>;
  const pause = pauseOn(goal, today);
  return (
    <LinkRow
      testID="paused-until"
      icon="pause"
      title={text}
      onPress={() => navigation.navigate("TimeOffForm", { id: goal.id, pause })}
    />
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
  const today = useSelector(selectToday);
  const measure = useSelector((state) => selectMeasure(state, goal));
  const pace = useSelector((state) => selectPace(state, goal));
  return (
    <View style={styles.top}>
      {name && (
        <Label role="heading" kind="heading">
          {name}
        </Label>
      )}
      <LeadingFigures goal={goal} measure={measure} />
      {pace && (
        <PaceChart
          measure={measure}
          pace={pace}
          today={today}
          color={goal.color}
        />
      )}
      {Boolean(goal.description) && (
        <Label tone="muted">{goal.description}</Label>
      )}
      {goal.targetDate && (
        <Target
          date={goal.targetDate}
          today={today}
          isReached={isCountReached(goal, measure)}
        />
      )}
      <Waiting goal={goal} today={today} />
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

import { useNavigation } from "@react-navigation/native";
import { hasAmount } from "../../rules/amounts";
import EventRow from "../goals/EventRow";
import { useMarkLandmark } from "../goals/useMarkLandmark";
import { useRhythmText } from "../goals/useRhythmText";
import { useLocale } from "../providers/contexts";

const KINDS = {
  completion: { name: "completion.star", screen: "AchievementForm" },
  milestone: { name: "milestone.name", screen: "AchievementForm" },
  subGoal: { name: "subGoals.done", screen: "DayDetail" },
  note: { name: "checkIn.note", screen: "DayDetail" },
  entry: { name: "diary.entry", screen: "DiaryEditor" },
};

const RecordRow = ({
  goal,
  event: { kind, id, date, text, record },
  ...row
}) => {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { name, screen } = KINDS[kind];
  const params = screen === "AchievementForm" ? { id } : { date };
  return (
    <EventRow
      title={text || t(name)}
      titleLines={kind === "entry" ? 1 : 0}
      detail={
        hasAmount(record)
          ? format.amount(record.amount, goal.count?.unit)
          : text && t(name)
      }
      onPress={() => navigation.navigate(screen, params)}
      {...row}
    />
  );
};

const LandmarkRow = ({ event: { record: landmark }, ...row }) => {
  const { say } = useLocale();
  const mark = useMarkLandmark();
  return (
    <EventRow
      title={say(landmark.message, landmark.values)}
      onPress={() => mark(landmark)}
      {...row}
    />
  );
};

const PauseRow = ({ goal, event: { record: pause }, dayText, ...row }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <EventRow
      title={t(`pauseKinds.${pause.kind}`)}
      detail={
        pause.to &&
        t("timeOff.range", { from: dayText(pause.from), to: dayText(pause.to) })
      }
      onPress={() => navigation.navigate("TimeOffForm", { id: goal.id, pause })}
      {...row}
    />
  );
};

const RhythmRow = ({ event: { record, previous }, ...row }) => {
  const { t } = useLocale();
  const rhythmText = useRhythmText();
  return (
    <EventRow
      title={rhythmText(record)}
      detail={t("rhythm.was", { rhythm: rhythmText(previous) })}
      {...row}
    />
  );
};

/**
 * One `event` of "Along the way" (see rules/story.js). A date in the same year as the day `nearTo`
 * is written without its year.
 */
const StoryRow = ({ goal, event, nearTo }) => {
  const { format } = useLocale();
  const dayText = (day) => format.nearDay(day, nearTo);
  const row = {
    event,
    testID: "story-row",
    kind: event.kind,
    date: dayText(event.date),
  };
  if (event.kind === "landmark") return <LandmarkRow {...row} />;
  if (event.kind === "rhythm") return <RhythmRow {...row} />;
  if (event.kind === "pause")
    return <PauseRow goal={goal} dayText={dayText} {...row} />;
  return <RecordRow goal={goal} {...row} />;
};

export default StoryRow;

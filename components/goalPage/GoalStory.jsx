import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";
import { selectStory } from "../../redux/selectors/checkIns";
import { selectCompletionDay } from "../../redux/selectors/goals";
import EventRow from "../goals/EventRow";
import { useDiary } from "../diary/useDiary";
import { useLocale } from "../providers/contexts";
import FoldRow from "../ui/FoldRow";
import SectionTitle from "../ui/SectionTitle";

const AT_FIRST = 5;
const AT_A_TIME = 30;

const KINDS = {
  completion: { name: "completion.star", screen: "AchievementForm" },
  milestone: { name: "milestone.name", screen: "AchievementForm" },
  subGoal: { name: "subGoals.done", screen: "DayDetail" },
  note: { name: "checkIn.note", screen: "DayDetail" },
  entry: { name: "diary.entry", screen: "DiaryEditor" },
};

const StoryRow = ({ kind, id, date, text, nearTo }) => {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const { name, screen } = KINDS[kind];
  return (
    <EventRow
      testID="story-row"
      kind={kind}
      title={text || t(name)}
      titleLines={kind === "entry" ? 1 : 0}
      detail={text && t(name)}
      date={format.nearDay(date, nearTo)}
      onPress={() =>
        navigation.navigate(
          screen,
          screen === "AchievementForm" ? { id } : { date },
        )
      }
    />
  );
};

/** "Along the way". */
const GoalStory = ({ goalId }) => {
  const { t } = useLocale();
  const story = useSelector((state) => selectStory(state, goalId));
  const nearTo = useSelector(
    (state) => selectCompletionDay(state, goalId) ?? state.today,
  );
  const [shown, setShown] = useState(AT_FIRST);
  useDiary();
  if (!story.length) return null;

  return (
    <>
      <SectionTitle>{t("history.story")}</SectionTitle>
      {story.slice(0, shown).map((event) => (
        <StoryRow key={event.kind + event.id} nearTo={nearTo} {...event} />
      ))}
      {story.length > shown && (
        <FoldRow
          testID="story-more"
          title={t("common.more", { total: story.length - shown })}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
};

export default GoalStory;

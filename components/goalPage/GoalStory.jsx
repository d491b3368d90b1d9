import { useState } from "react";
import { useSelector } from "react-redux";
import { selectCompletionDay } from "../../redux/selectors/goals";
import { selectStory } from "../../redux/selectors/story";
import { useDiary } from "../diary/useDiary";
import { useLocale } from "../providers/contexts";
import FoldRow from "../ui/FoldRow";
import SectionTitle from "../ui/SectionTitle";
import StoryRow from "./StoryRow";

const AT_FIRST = 5;
const AT_A_TIME = 30;

/** "Along the way". */
const GoalStory = ({ goal }) => {
  const { t } = useLocale();
  const story = useSelector((state) => selectStory(state, goal));
  const nearTo = useSelector(
    (state) => selectCompletionDay(state, goal.id) ?? state.today,
  );
  const [shown, setShown] = useState(AT_FIRST);
  useDiary();
  if (!story.length) return null;

  return (
    <>
      <SectionTitle>{t("history.story")}</SectionTitle>
      {story.slice(0, shown).map((event) => (
        <StoryRow
          key={event.kind + event.id}
          goal={goal}
          event={event}
          nearTo={nearTo}
        />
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

import { useWindowDimensions } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { selectRunningGoals, selectYear } from "../../redux/selectors/goals";
import { moveGoal } from "../../redux/thunks/goals";
import { indexById } from "../../rules/lists";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import { layout } from "../ui/layout";
import SectionTitle from "../ui/SectionTitle";
import SortableList from "../ui/SortableList";
import GoalCard from "./GoalCard";
import NoGoals from "./NoGoals";
import Notices from "./Notices";
import SetAsideGoals from "./SetAsideGoals";

// The least that the list's surroundings and a card take, so that the first pass draws what shows and no more.
const BARS_HEIGHT = 220;
const CARD_HEIGHT = 90;

const ActiveList = () => {
  const { height } = useWindowDimensions();
  const { t } = useLocale();
  const year = useSelector(selectYear);
  const goals = useSelector(selectRunningGoals, shallowEqual);
  const revealed = useSelector((state) => state.view.revealed);
  const byId = indexById(goals);
  const isCarried = (id) => byId.get(id)?.year < year;

  // A goal dropped past the heading stops at the edge of its own section.
  const move = useAction((id, targetId) => {
    const section = goals.filter(
      (goal) => isCarried(goal.id) === isCarried(id),
    );
    const edge = section[isCarried(id) ? 0 : section.length - 1];
    return moveGoal({
      id,
      targetId: isCarried(targetId) === isCarried(id) ? targetId : edge.id,
    });
  });

  return (
    <SortableList
      ids={[...byId.keys()]}
      revealed={revealed}
      onMove={move}
      initialNumToRender={Math.ceil((height - BARS_HEIGHT) / CARD_HEIGHT)}
      contentContainerStyle={layout.pageWithAddButton}
      renderRow={(id, above) => (
        <>
          {isCarried(id) && !isCarried(above) && (
            <SectionTitle>{t("goals.carried")}</SectionTitle>
          )}
          {byId.has(id) && <GoalCard goal={byId.get(id)} />}
        </>
      )}
      ListHeaderComponent={Notices}
      ListEmptyComponent={NoGoals}
      ListFooterComponent={SetAsideGoals}
    />
  );
};

export default ActiveList;

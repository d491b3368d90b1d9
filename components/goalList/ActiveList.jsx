import { useWindowDimensions } from "react-native";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { selectRunningGoals, selectYear } from "../../redux/selectors/goals";
import { goalRevealed } from "../../redux/slices/view";
import { moveGoal } from "../../redux/thunks/goals";
import { yearOf } from "../../rules/days";
import { indexById } from "../../rules/lists";
import { dropTarget } from "../../rules/years";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import { layout } from "../ui/layout";
import SectionTitle from "../ui/SectionTitle";
import SortableList from "../ui/SortableList";
import GoalCard from "./GoalCard";
import NextYearRow from "./NextYearRow";
import NoGoals from "./NoGoals";
import Notices from "./Notices";
import SetAsideGoals from "./SetAsideGoals";

// The usual heights of the list's surroundings and of a card. With them, the first pass draws one screenful.
const BARS_HEIGHT = 220;
const CARD_HEIGHT = 84;

const ListEnd = () => (
  <>
    <SetAsideGoals />
    <NextYearRow />
  </>
);

const ActiveList = () => {
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const { t } = useLocale();
  const year = useSelector(selectYear);
  const goals = useSelector(selectRunningGoals, shallowEqual);
  const revealedId = useSelector((state) => state.view.revealedId);
  const isFutureYear = useSelector((state) => year > yearOf(state.today));
  const byId = indexById(goals);
  const isCarried = (id) => byId.has(id) && byId.get(id).year < year;

  const move = useAction((id, targetId) =>
    moveGoal({ id, targetId: dropTarget(goals, year, id, targetId) }),
  );

  return (
    <SortableList
      ids={[...byId.keys()]}
      revealedId={revealedId}
      onRevealed={() => dispatch(goalRevealed(null))}
      onMove={move}
      initialNumToRender={Math.ceil((height - BARS_HEIGHT) / CARD_HEIGHT)}
      contentContainerStyle={layout.page}
      renderRow={(id, above) => (
        <>
          {isCarried(id) && !isCarried(above) && (
            <SectionTitle>
              {t(isFutureYear ? "goals.willCarry" : "goals.carried")}
            </SectionTitle>
          )}
          {byId.has(id) && <GoalCard goal={byId.get(id)} />}
        </>
      )}
      ListHeaderComponent={Notices}
      ListEmptyComponent={NoGoals}
      ListFooterComponent={ListEnd}
    />
  );
};

export default ActiveList;

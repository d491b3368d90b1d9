import { shallowEqual, useSelector } from "react-redux";
import { selectGoals } from "../../redux/selectors/basics";
import { selectActiveGoals, selectYear } from "../../redux/selectors/goals";
import { moveGoal } from "../../redux/thunks/goals";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import EmptyState from "../ui/EmptyState";
import { layout } from "../ui/layout";
import PillButton from "../ui/PillButton";
import SectionTitle from "../ui/SectionTitle";
import SortableList from "../ui/SortableList";
import GoalCard from "./GoalCard";
import Notices from "./Notices";

const ActiveList = ({ onAdd }) => {
  const { t, say } = useLocale();
  const year = useSelector(selectYear);
  const goals = useSelector(selectActiveGoals, shallowEqual);
  const isFirst = useSelector((state) => selectGoals(state).length === 0);
  const revealed = useSelector((state) => state.view.revealed);
  const ids = goals.map(({ id }) => id);
  const carried = goals.filter((goal) => goal.year < year).map(({ id }) => id);
  const isCarried = (id) => carried.includes(id);

  // A goal dropped past the heading stops at the edge of its own section.
  const move = useAction((id, targetId) => {
    const edge = isCarried(id)
      ? carried[0]
      : ids[ids.length - carried.length - 1];
    return moveGoal({
      id,
      targetId: isCarried(targetId) === isCarried(id) ? targetId : edge,
    });
  });

  return (
    <SortableList
      ids={ids}
      revealed={revealed}
      onMove={move}
      initialNumToRender={8}
      contentContainerStyle={layout.pageWithAddButton}
      renderRow={(id, above) => (
        <>
          {isCarried(id) && !isCarried(above) && (
            <SectionTitle>{t("goals.carried")}</SectionTitle>
          )}
          <GoalCard goal={goals[ids.indexOf(id)]} />
        </>
      )}
      ListHeaderComponent={Notices}
      ListEmptyComponent={
        <EmptyState
          icon="flag-outline"
          title={isFirst ? t("goals.first") : say("goals.noneActive", { year })}
          hint={t(isFirst ? "goals.firstHint" : "goals.noneActiveHint")}
        >
          <PillButton label={t("common.add")} onPress={onAdd} />
        </EmptyState>
      }
    />
  );
};

export default ActiveList;

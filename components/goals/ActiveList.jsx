import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { selectGoals } from "../../redux/selectors/basics";
import { selectActiveGoals, selectYear } from "../../redux/selectors/goals";
import { moveGoal } from "../../redux/thunks/goals";
import { useLocale } from "../providers/contexts";
import EmptyState from "../ui/EmptyState";
import { layout } from "../ui/layout";
import PillButton from "../ui/PillButton";
import SectionTitle from "../ui/SectionTitle";
import SortableList from "../ui/SortableList";
import GoalCard from "./GoalCard";

const ActiveList = ({ onAdd, ...list }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t, say } = useLocale();
  const year = useSelector(selectYear);
  const goals = useSelector(selectActiveGoals, shallowEqual);
  const isFirst = useSelector((state) => selectGoals(state).length === 0);
  const open = useCallback(
    (id) => navigation.navigate("GoalDetail", { id }),
    [navigation],
  );
  const isCarried = (goal) => goal?.year < year;

  // A goal dropped past the heading stops at the edge of its own section.
  const move = (goal, target) => {
    const section = goals.filter(
      (other) => isCarried(other) === isCarried(goal),
    );
    const edge = section[isCarried(goal) ? 0 : section.length - 1];
    return dispatch(
      moveGoal({
        id: goal.id,
        targetId: (isCarried(target) === isCarried(goal) ? target : edge).id,
      }),
    );
  };

  return (
    <SortableList
      data={goals}
      onMove={move}
      initialNumToRender={8}
      contentContainerStyle={layout.pageWithAddButton}
      renderRow={(goal, above) => (
        <>
          {isCarried(goal) && !isCarried(above) && (
            <SectionTitle>{t("goals.carried")}</SectionTitle>
          )}
          <GoalCard goal={goal} onOpen={open} />
        </>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="flag-outline"
          title={isFirst ? t("goals.first") : say("goals.noneActive", { year })}
          hint={t(isFirst ? "goals.firstHint" : "goals.noneActiveHint")}
        >
          <PillButton label={t("common.add")} onPress={onAdd} />
        </EmptyState>
      }
      {...list}
    />
  );
};

export default ActiveList;

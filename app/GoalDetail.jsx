import { shallowEqual, useDispatch, useSelector } from "react-redux";
import CheckInButton from "../components/goals/CheckInButton";
import CompletedBanner from "../components/goals/CompletedBanner";
import CompletedFooter from "../components/goals/CompletedFooter";
import GoalHistory from "../components/goals/GoalHistory";
import GoalMilestones from "../components/goals/GoalMilestones";
import GoalSummary from "../components/goals/GoalSummary";
import SubGoalInput from "../components/goals/SubGoalInput";
import SubGoalRow from "../components/goals/SubGoalRow";
import { useCompletion } from "../components/goals/useCompletion";
import { useRouteGoal } from "../components/goals/useRouteGoal";
import WeekStrip from "../components/goals/WeekStrip";
import { useConfirmDelete } from "../components/hooks/useConfirmDelete";
import { useRevealInput } from "../components/hooks/useRevealInput";
import { useLocale } from "../components/providers/contexts";
import DragList from "../components/ui/DragList";
import IconButton from "../components/ui/IconButton";
import { layout } from "../components/ui/layout";
import PillButton from "../components/ui/PillButton";
import Screen from "../components/ui/Screen";
import SectionTitle from "../components/ui/SectionTitle";
import SortableList from "../components/ui/SortableList";
import { selectSubGoals } from "../redux/selectors/goals";
import { deleteGoal } from "../redux/thunks/goals";
import { moveSubGoal } from "../redux/thunks/subGoals";
import { isCompleted } from "../rules/progress";

const GoalDetail = ({
  navigation,
  route: {
    params: { id },
  },
}) => {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const confirmDelete = useConfirmDelete();
  const scroller = useRevealInput();
  const goal = useRouteGoal();
  const subGoals = useSelector(
    (state) => selectSubGoals(state, id),
    shallowEqual,
  );
  const { complete, offer } = useCompletion(goal, scroller);
  if (!goal) return null;

  const isActive = !isCompleted(goal);
  const remove = () =>
    confirmDelete(deleteGoal({ id }), {
      title: t("goal.deleteTitle"),
      body: t("goal.deleteBody"),
    });

  return (
    <Screen
      title={goal.title}
      actions={
        <>
          <IconButton
            testID="edit-goal"
            icon="create-outline"
            label={t("goal.edit")}
            onPress={() => navigation.navigate("GoalForm", { id })}
          />
          <IconButton
            testID="delete"
            icon="trash-outline"
            label={t("goal.delete")}
            onPress={remove}
          />
        </>
      }
      footer={
        isActive ? (
          <>
            <CheckInButton goalId={id} />
            <PillButton
              testID="mark-complete"
              look="soft"
              label={t("completion.mark")}
              onPress={complete}
              style={layout.fill}
            />
          </>
        ) : (
          <CompletedFooter />
        )
      }
    >
      <SortableList
        ref={scroller}
        DragList={DragList}
        data={subGoals}
        onMove={(subGoal, target) =>
          dispatch(moveSubGoal({ id: subGoal.id, targetId: target.id }))
        }
        renderRow={(subGoal) => (
          <SubGoalRow
            subGoal={subGoal}
            isReadOnly={!isActive}
            onAllDone={offer}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <>
            {!isActive && <CompletedBanner goalId={id} />}
            <GoalSummary goal={goal} subGoals={subGoals} />
            {isActive && <WeekStrip goalId={id} />}
            {(isActive || subGoals.length > 0) && (
              <SectionTitle>{t("subGoals.title")}</SectionTitle>
            )}
          </>
        }
        ListFooterComponent={
          <>
            {isActive && <SubGoalInput goalId={id} />}
            <GoalHistory goal={goal} />
            <GoalMilestones goalId={id} />
          </>
        }
      />
    </Screen>
  );
};

export default GoalDetail;

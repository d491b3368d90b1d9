import { useDeferredValue } from "react";
import CheckInButton from "../components/goals/CheckInButton";
import CompletedFooter from "../components/goals/CompletedFooter";
import GoalBody from "../components/goals/GoalBody";
import { useCompletion } from "../components/goals/useCompletion";
import { useRouteGoal } from "../components/goals/useRouteGoal";
import { useConfirmDelete } from "../components/hooks/useConfirmDelete";
import { useRevealInput } from "../components/hooks/useRevealInput";
import { useLocale } from "../components/providers/contexts";
import IconButton from "../components/ui/IconButton";
import { layout } from "../components/ui/layout";
import PillButton from "../components/ui/PillButton";
import Screen from "../components/ui/Screen";
import { deleteGoal } from "../redux/thunks/goals";
import { isCompleted } from "../rules/progress";

const GoalDetail = ({
  navigation,
  route: {
    params: { id },
  },
}) => {
  const { t } = useLocale();
  const confirmDelete = useConfirmDelete();
  const scroller = useRevealInput();
  const goal = useRouteGoal();
  const { complete, offer } = useCompletion(goal, scroller);
  // After Complete or Reopen, the top of the page and the buttons change first, and the rest follows.
  const listedGoal = useDeferredValue(goal);
  if (!goal || !listedGoal) return null;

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
      <GoalBody goal={listedGoal} scroller={scroller} onAllDone={offer} />
    </Screen>
  );
};

export default GoalDetail;

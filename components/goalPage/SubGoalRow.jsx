import { useSelector } from "react-redux";
import { selectSubGoal } from "../../redux/selectors/goals";
import {
  renameSubGoal,
  toggleSubGoal,
  deleteSubGoal,
} from "../../redux/thunks/subGoals";
import TextDialog from "../dialogs/TextDialog";
import { useDialog, useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import { DragHandle } from "../ui/SortableList";

/** The page's `run` dispatches the row's changes, because the page outlives a deleted row and may then offer to complete the goal. */
const SubGoalRow = ({ id, color, isReadOnly, run }) => {
  const ask = useDialog();
  const { t } = useLocale();
  const subGoal = useSelector((state) => selectSubGoal(state, id));
  if (!subGoal) return null;
  const { title, done } = subGoal;

  const edit = async () => {
    const answer = await ask(TextDialog, {
      title: t("subGoals.edit"),
      label: t("goal.title"),
      text: title,
      shape: ["subGoals", "title"],
      canDelete: true,
      thunkOf: (typed) => renameSubGoal({ id, title: typed }),
    });
    if (answer === "delete") run(deleteSubGoal({ id }));
  };

  return (
    <Row
      testID="sub-goal-check"
      role="checkbox"
      aria-checked={done}
      aria-label={title}
      disabled={isReadOnly}
      leading={
        <Icon
          name={done ? "checkbox" : "square-outline"}
          tone="muted"
          color={done ? color : undefined}
        />
      }
      title={title}
      titleKind="body"
      titleLines={0}
      onPress={() => run(toggleSubGoal({ id }))}
      controls={
        !isReadOnly && (
          <>
            <IconButton
              icon="ellipsis-horizontal"
              size={18}
              tone="muted"
              label={t("subGoals.editNamed", { title })}
              onPress={edit}
            />
            <DragHandle title={title} />
          </>
        )
      }
    />
  );
};

export default SubGoalRow;

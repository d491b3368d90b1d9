import { useSelector } from "react-redux";
import ChoiceDialog from "../components/dialogs/ChoiceDialog";
import DateField from "../components/forms/DateField";
import Field from "../components/forms/Field";
import FormScreen from "../components/forms/FormScreen";
import PickerButton from "../components/forms/PickerButton";
import TextField from "../components/forms/TextField";
import { useConfirmDelete } from "../components/hooks/useConfirmDelete";
import { useFields } from "../components/hooks/useFields";
import { useFormScreen } from "../components/hooks/useFormScreen";
import { useDialog, useLocale } from "../components/providers/contexts";
import {
  selectAchievements,
  selectGoals,
  selectToday,
} from "../redux/selectors/basics";
import { deleteMilestone, saveMilestone } from "../redux/thunks/achievements";
import { milestoneProblems } from "../rules/achievements";

const MilestoneForm = ({
  route: {
    params: { id, goalId },
  },
}) => {
  const ask = useDialog();
  const { t, format } = useLocale();
  const confirmDelete = useConfirmDelete();
  const today = useSelector(selectToday);
  const goals = useSelector(selectGoals);
  const stored = useSelector((state) =>
    selectAchievements(state).find((achievement) => achievement.id === id),
  );

  const onlyGoalId = !id && goals.length === 1 ? goals[0].id : null;

  const { fields, field, isDirty } = useFields({
    goalId: stored?.goalId ?? goalId ?? onlyGoalId,
    note: stored?.note ?? "",
    date: stored?.date ?? today,
  });
  const form = useFormScreen({
    isDirty,
    problems: milestoneProblems(fields, stored, today),
    thunkOf: () => saveMilestone({ id, fields }),
  });

  const chooseGoal = async () => {
    const options = [...goals]
      .sort((a, b) => b.year - a.year || a.order - b.order)
      .map((goal) => ({
        value: goal.id,
        label: goal.title,
        detail: format.digits(goal.year),
      }));
    const chosen = await ask(ChoiceDialog, {
      title: t("milestone.chooseGoal"),
      options,
      value: fields.goalId,
    });
    if (chosen) field("goalId").onChange(chosen.value);
  };

  const remove = async () => {
    if (
      await confirmDelete(deleteMilestone({ id }), {
        title: t("milestone.deleteTitle"),
      })
    )
      form.leave();
  };

  return (
    <FormScreen
      title={t(id ? "milestone.edit" : "milestone.mark")}
      form={form}
      onDelete={id && remove}
    >
      <Field
        label={t("milestone.goal")}
        problem={form.problemOf("goalId")}
        warning={goals.length === 0 && t("goals.first")}
      >
        <PickerButton
          testID="milestone-goal"
          label={t("milestone.goal")}
          icon="chevron-down"
          text={goals.find((goal) => goal.id === fields.goalId)?.title}
          placeholder={t("milestone.chooseGoal")}
          problem={form.problemOf("goalId")}
          disabled={goals.length === 0}
          onPress={chooseGoal}
        />
      </Field>
      <TextField
        testID="milestone-note"
        label={t("common.noteOptional")}
        placeholder={t("milestone.noteExample")}
        lines={3}
        problem={form.problemOf("note")}
        {...field("note")}
      />
      <DateField
        testID="milestone-date"
        label={t("common.date")}
        problem={form.problemOf("date")}
        {...field("date")}
      />
    </FormScreen>
  );
};

export default MilestoneForm;

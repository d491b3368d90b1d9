import { useSelector } from "react-redux";
import ChoiceDialog from "../components/dialogs/ChoiceDialog";
import { useDelete } from "../components/dialogs/questions";
import DateField from "../components/forms/DateField";
import Field from "../components/forms/Field";
import FormScreen from "../components/forms/FormScreen";
import PickerButton from "../components/forms/PickerButton";
import TextField from "../components/forms/TextField";
import { useFields, useForm } from "../components/forms/useForm";
import { useDialog, useLocale } from "../components/providers/contexts";
import EmptyState from "../components/ui/EmptyState";
import PillButton from "../components/ui/PillButton";
import Screen from "../components/ui/Screen";
import {
  selectAchievements,
  selectGoals,
  selectToday,
} from "../redux/selectors/basics";
import { selectHistory } from "../redux/selectors/checkIns";
import {
  deleteAchievement,
  saveAchievement,
} from "../redux/thunks/achievements";
import {
  achievementProblems,
  isCompletion,
  isDeletable,
} from "../rules/achievements";

/**
 * Edits the achievement `id`. With no `id` it makes a new milestone, starting from `goalId`,
 * `date` and `note` if they are given. A completion's goal cannot be changed.
 */
const AchievementForm = ({ navigation, route }) => {
  const { id, goalId, date, note } = route.params;
  const ask = useDialog();
  const { t, say, format } = useLocale();
  const today = useSelector(selectToday);
  const goals = useSelector(selectGoals);
  const stored = useSelector((state) =>
    selectAchievements(state).find((achievement) => achievement.id === id),
  );
  const isFinish = Boolean(stored) && isCompletion(stored);
  const onlyGoalId = !id && goals.length === 1 ? goals[0].id : null;

  const { fields, field, changed } = useFields({
    goalId: stored?.goalId ?? goalId ?? onlyGoalId,
    note: stored?.note ?? note ?? "",
    date: stored?.date ?? date ?? today,
  });
  const goal = goals.find((candidate) => candidate.id === fields.goalId);
  const latestCheckIn = useSelector(
    (state) => isFinish && selectHistory(state, fields.goalId)[0],
  );
  const isBeforeCheckIn =
    Boolean(latestCheckIn && fields.date) && fields.date < latestCheckIn.date;
  const saved = id ? changed : fields;
  const form = useForm({
    changed,
    problems: achievementProblems(saved, today, isFinish && goal),
    thunkOf: () => saveAchievement({ id, fields: saved }),
  });
  const remove = useDelete(() => deleteAchievement({ id }), {
    onDone: form.leave,
  });
  const askToDelete = () =>
    remove({
      title: t("milestone.deleteTitle"),
      subject: stored?.note ?? goal?.title,
      body: stored && format.day(stored.date, "full"),
    });

  const chooseGoal = async () => {
    const options = [...goals]
      .sort((a, b) => b.year - a.year || a.order - b.order)
      .map((option) => ({
        value: option.id,
        label: option.title,
        detail: format.digits(option.year),
      }));
    const chosen = await ask(ChoiceDialog, {
      title: t("milestone.chooseGoal"),
      options,
      value: fields.goalId,
    });
    if (chosen) field("goalId").onChange(chosen.value);
  };

  if (!id && !goals.length)
    return (
      <Screen title={t("milestone.mark")}>
        <EmptyState
          icon="star-outline"
          title={t("goals.first")}
          hint={t("milestone.needsGoal")}
        >
          <PillButton
            label={t("common.add")}
            onPress={() => navigation.navigate("GoalForm")}
          />
        </EmptyState>
      </Screen>
    );

  const milestoneTitle = id ? "milestone.edit" : "milestone.mark";
  return (
    <FormScreen
      title={t(isFinish ? "completion.star" : milestoneTitle)}
      form={form}
      onDelete={stored && isDeletable(stored) ? askToDelete : undefined}
    >
      <Field label={t("milestone.goal")} problem={form.problemOf("goalId")}>
        <PickerButton
          testID="milestone-goal"
          label={t("milestone.goal")}
          icon={isFinish ? "star" : "chevron-down"}
          text={goal?.title}
          placeholder={t("milestone.chooseGoal")}
          problem={form.problemOf("goalId")}
          disabled={isFinish || !goals.length}
          onPress={chooseGoal}
        />
      </Field>
      <TextField
        testID="milestone-note"
        label={t("common.noteOptional")}
        placeholder={isFinish ? undefined : t("milestone.noteExample")}
        lines={3}
        problem={form.problemOf("note")}
        {...field("note")}
      />
      <DateField
        testID="milestone-date"
        label={t("common.date")}
        problem={form.problemOf("date")}
        warning={
          isBeforeCheckIn &&
          say("completion.beforeCheckIn", { day: latestCheckIn.date })
        }
        {...field("date")}
      />
    </FormScreen>
  );
};

export default AchievementForm;

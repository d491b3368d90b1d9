import { shallowEqual, useSelector } from "react-redux";
import Chips from "../components/forms/Chips";
import DateField from "../components/forms/DateField";
import FormScreen from "../components/forms/FormScreen";
import { useFields, useForm } from "../components/forms/useForm";
import { useRouteGoal } from "../components/goalPage/useRouteGoal";
import { useGoalNames } from "../components/goals/useGoalName";
import { useSubmit } from "../components/hooks/useAction";
import { useLocale } from "../components/providers/contexts";
import Label from "../components/ui/Label";
import LinkRow from "../components/ui/LinkRow";
import Notice from "../components/ui/Notice";
import { selectToday } from "../redux/selectors/basics";
import { selectTodaysGoals } from "../redux/selectors/goals";
import { addTimeOff, editPause, removePause } from "../redux/thunks/pauses";
import { editedPauseProblems, timeOffProblems } from "../rules/pauses";

/**
 * The other goals on today's list, which can take the same time off. `value` lists the chosen ids.
 */
const OtherGoals = ({ goalId, value, onChange }) => {
  const { t } = useLocale();
  const nameOf = useGoalNames();
  const others = useSelector(
    (state) => selectTodaysGoals(state).filter(({ id }) => id !== goalId),
    shallowEqual,
  );
  if (!others.length) return null;
  return (
    <Chips
      label={t("timeOff.others")}
      options={others.map((goal) => ({
        value: goal.id,
        label: nameOf(goal),
        testID: "time-off-goal",
      }))}
      value={value}
      onChange={onChange}
    >
      {others.length > 1 && (
        <LinkRow
          testID="time-off-all"
          icon="checkmark-done"
          title={t("timeOff.all")}
          isAction
          onPress={() => onChange(others.map(({ id }) => id))}
        />
      )}
    </Chips>
  );
};

/** New time off for the goal `id`, or an edit of its `pause`. */
const TimeOffForm = ({ route }) => {
  const { id, pause } = route.params;
  const { t } = useLocale();
  const goal = useRouteGoal();
  const today = useSelector(selectToday);
  const { fields, field, changed } = useFields({
    from: pause?.from ?? today,
    to: pause ? (pause.to ?? null) : today,
    otherIds: [],
  });
  const { from, to, otherIds } = fields;

  const form = useForm({
    changed,
    problems: pause
      ? editedPauseProblems(pause, fields, today)
      : timeOffProblems(fields),
    thunkOf: () =>
      pause
        ? editPause({ id, pause, from, to })
        : addTimeOff({ goalIds: [id, ...otherIds], from, to }),
  });
  const remove = useSubmit(() => removePause({ id, pause }), {
    onDone: form.leave,
  });

  return (
    <FormScreen
      title={t(pause && !pause.to ? "aside.done" : "timeOff.title")}
      form={form}
      onDelete={pause && remove}
    >
      <Label kind="heading">{goal?.title}</Label>
      <DateField
        testID="time-off-from"
        label={t("timeOff.from")}
        problem={form.problemOf("from")}
        {...field("from")}
      />
      <DateField
        testID="time-off-to"
        label={t("timeOff.to")}
        problem={form.problemOf("to")}
        {...field("to")}
      />
      {!pause && <OtherGoals goalId={id} {...field("otherIds")} />}
      <Notice>{t("timeOff.hint")}</Notice>
    </FormScreen>
  );
};

export default TimeOffForm;

import { useSelector } from "react-redux";
import ConfirmDialog from "../components/dialogs/ConfirmDialog";
import Chips from "../components/forms/Chips";
import DateField from "../components/forms/DateField";
import FormScreen from "../components/forms/FormScreen";
import { useFields, useForm } from "../components/forms/useForm";
import { useRouteGoal } from "../components/goalPage/useRouteGoal";
import { useGoalNames } from "../components/goals/useGoalName";
import { useSubmit } from "../components/hooks/useAction";
import { useDialog, useLocale } from "../components/providers/contexts";
import Label from "../components/ui/Label";
import LinkRow from "../components/ui/LinkRow";
import Notice from "../components/ui/Notice";
import { selectToday } from "../redux/selectors/basics";
import { selectTodaysGoals } from "../redux/selectors/goals";
import { addTimeOff, editPause, removePause } from "../redux/thunks/pauses";
import {
  editedPauseProblems,
  hasPause,
  isTimeOff,
  timeOffProblems,
  timeOffToShorten,
} from "../rules/pauses";

const idsOf = (goals) => goals.map(({ id }) => id);

/** The other `goals` that the form can apply to. `value` lists the chosen ids. */
const OtherGoals = ({ goals, value, onChange }) => {
  const { t } = useLocale();
  const nameOf = useGoalNames();
  if (!goals.length) return null;
  return (
    <Chips
      label={t("timeOff.others")}
      options={goals.map((goal) => ({
        value: goal.id,
        label: nameOf(goal),
        testID: "time-off-goal",
      }))}
      value={value}
      onChange={onChange}
    >
      {goals.length > 1 && (
        <LinkRow
          testID="time-off-all"
          icon="checkmark-done"
          title={t("timeOff.all")}
          isAction
          onPress={() => onChange(idsOf(goals))}
        />
      )}
    </Chips>
  );
};

/**
 * New time off for the goal `id`, or an edit of its `pause`. An edit of time off begins with every
 * other goal chosen that has the same days.
 */
const TimeOffForm = ({ route }) => {
  const { id, pause } = route.params;
  const ask = useDialog();
  const { t, format, listOf } = useLocale();
  const nameOf = useGoalNames();
  const goal = useRouteGoal();
  const today = useSelector(selectToday);
  const others = useSelector(selectTodaysGoals).filter((it) => it.id !== id);
  const isForTimeOff = !pause || isTimeOff(pause);
  const sharing = (shared) =>
    others.filter((other) => isTimeOff(shared) && hasPause(other, shared));

  const { fields, field, changed } = useFields({
    from: pause?.from ?? today,
    to: pause ? pause.to : today,
    otherIds: pause ? idsOf(sharing(pause)) : [],
  });
  const { from, to, otherIds } = fields;
  const goalIds = [id, ...otherIds];
  const changeFirstDay = (day) => {
    field("from").onChange(day);
    if (day && to && to < day) field("to").onChange(day);
  };

  const form = useForm({
    changed,
    problems: pause
      ? editedPauseProblems(pause, fields, today)
      : timeOffProblems(fields),
    thunkOf: (shortening) => {
      const input = { goalIds, pause, from, to, ...shortening };
      return input.pause ? editPause(input) : addTimeOff(input);
    },
  });
  const remove = useSubmit(() => removePause({ goalIds, pause }), {
    onDone: form.leave,
  });

  // Someone who is home early may enter the shorter days as if they were new time off.
  const save = async () => {
    if (!form.validate()) return;
    const chosen = others.filter((other) => otherIds.includes(other.id));
    const longer = !pause && timeOffToShorten([goal, ...chosen], fields);
    if (!longer) {
      form.submit();
      return;
    }
    const goals = [goal, ...(chosen.length > 0 ? chosen : sharing(longer))];
    const isWanted = await ask(ConfirmDialog, {
      title: t("timeOff.shortenTitle"),
      subject: listOf(goals.map(nameOf)),
      body: t("timeOff.shortenBody", {
        from: format.nearDay(longer.from, today),
        to: format.nearDay(longer.to, today),
      }),
      confirm: t("timeOff.shorten"),
    });
    if (isWanted) form.submit({ goalIds: idsOf(goals), pause: longer });
  };

  return (
    <FormScreen
      title={t(`pauseKinds.${pause?.kind ?? "time_off"}`)}
      form={form}
      onSave={save}
      onDelete={pause && remove}
    >
      <Label kind="heading">{goal?.title}</Label>
      <DateField
        testID="time-off-from"
        label={t("timeOff.from")}
        problem={form.problemOf("from")}
        value={from}
        onChange={changeFirstDay}
      />
      <DateField
        testID="time-off-to"
        label={t("timeOff.to")}
        problem={form.problemOf("to")}
        {...field("to")}
      />
      <OtherGoals
        goals={pause ? sharing(pause) : others}
        {...field("otherIds")}
      />
      {isForTimeOff && <Notice>{t("timeOff.hint")}</Notice>}
    </FormScreen>
  );
};

export default TimeOffForm;

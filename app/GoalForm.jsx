import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Chips from "../components/forms/Chips";
import DateField from "../components/forms/DateField";
import Field from "../components/forms/Field";
import FormScreen from "../components/forms/FormScreen";
import { inputBox } from "../components/forms/inputStyle";
import TextField from "../components/forms/TextField";
import { useForm } from "../components/forms/useForm";
import YearStepper from "../components/forms/YearStepper";
import ColourField from "../components/goalForm/ColourField";
import CountFields from "../components/goalForm/CountFields";
import CountReading from "../components/goalForm/CountReading";
import ExampleLink from "../components/goalForm/ExampleLink";
import RhythmField, {
  KeepsPastField,
} from "../components/goalForm/RhythmField";
import { useCountQuestions } from "../components/goalForm/useCountQuestions";
import { useGoalFields } from "../components/goalForm/useGoalFields";
import { useLocale, useTheme } from "../components/providers/contexts";
import Notice from "../components/ui/Notice";
import { CATEGORIES } from "../constants/choices";
import { selectToday } from "../redux/selectors/basics";
import { selectFirstCheckInDay } from "../redux/selectors/checkIns";
import { selectGoal } from "../redux/selectors/goals";
import { saveGoal } from "../redux/thunks/goals";
import { noonOf } from "../rules/days";
import { readGoalForm } from "../rules/goalForm";
import { checkInsOf } from "../rules/goals";
import { groupingMarkOf } from "../rules/numbers";
import { fromTheStart, rhythmsOf } from "../rules/rhythms";
import { isTargetOutsideYear } from "../rules/years";

const GoalForm = ({ navigation, route }) => {
  const colors = useTheme();
  const { t, say, format } = useLocale();
  const { id, example } = route.params ?? {};
  const today = useSelector(selectToday);
  const askAboutCount = useCountQuestions();
  const checkIns = useSelector(({ records }) => checkInsOf(records, id));
  const goal = useSelector((state) => selectGoal(state, id));
  const firstCheckIn = useSelector(
    (state) => goal && selectFirstCheckInDay(state, goal),
  );

  const { fields, field, changed, ownYear, planned } = useGoalFields(
    goal,
    route.params ?? {},
  );
  const { year } = fields;
  const { saved, rhythm, count, problems } = readGoalForm(
    fields,
    id ? changed : fields,
    groupingMarkOf(format.number),
  );

  const [keepsPast, setKeepsPast] = useState(true);
  // If the rhythm was changed earlier today, the form asks about the past again, so that the user
  // can still choose "From the start".
  const isChanging =
    Boolean(rhythm) || rhythmsOf(goal ?? {}).some(({ from }) => from === today);
  const asksAboutPast =
    isChanging && Boolean(firstCheckIn) && firstCheckIn < today;

  // A new goal's year alone is not worth "Discard changes?".
  const { year: _year, ...typed } = changed;
  const form = useForm({
    changed: id ? changed : typed,
    problems,
    thunkOf: (answers) =>
      saveGoal({
        id,
        fields: id ? saved : { ...saved, year: ownYear },
        rhythm: asksAboutPast ? fields.rhythm : rhythm,
        keepsPast: asksAboutPast && keepsPast,
        planned,
        ...answers,
      }),
    exit: () => navigation.popTo("Tabs", { screen: "goals" }),
  });

  const save = async () => {
    if (!form.validate()) return;
    const answers =
      goal && saved.count ? await askAboutCount(goal, count, checkIns) : {};
    if (answers) form.submit(answers);
  };

  const preview = {
    year,
    createdAt: goal?.createdAt ?? noonOf(today),
    startDate: fields.startDate || null,
    targetDate: fields.targetDate || null,
    rhythms: fromTheStart(fields.rhythm),
    count,
  };

  return (
    <FormScreen
      title={t(id ? "goal.edit" : "goal.new")}
      form={form}
      onSave={save}
    >
      <TextField
        testID="goal-title-input"
        label={t("goal.title")}
        placeholder={t("goal.titleExample")}
        autoFocus={!id && !example}
        problem={form.problemOf("title")}
        {...field("title")}
      />
      {planned.length > 0 && (
        <Notice icon="list-outline">
          {t("counts.subGoals", { count: planned.length })}
        </Notice>
      )}
      <RhythmField problem={form.problemOf("rhythm")} {...field("rhythm")} />
      {asksAboutPast && (
        <KeepsPastField value={keepsPast} onChange={setKeepsPast} />
      )}
      <CountFields field={field} problemOf={form.problemOf}>
        {count && <CountReading goal={preview} checkIns={checkIns} />}
      </CountFields>
      <DateField
        testID="goal-start-input"
        label={t("goal.startDate")}
        isOptional
        problem={form.problemOf("startDate")}
        {...field("startDate")}
      />
      <DateField
        testID="goal-target-input"
        label={t("goal.targetDate")}
        isOptional
        problem={form.problemOf("targetDate")}
        warning={
          isTargetOutsideYear(fields) && say("goal.outsideYear", { year })
        }
        {...field("targetDate")}
      />
      <ColourField {...field("color")} />
      <Chips
        isSpread
        label={t("goal.category")}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`categories.${value}`),
        }))}
        {...field("category")}
      />
      <TextField
        testID="goal-description-input"
        label={t("goal.description")}
        lines={2}
        problem={form.problemOf("description")}
        {...field("description")}
      />
      <Field label={t("common.year")}>
        <View style={[inputBox(colors), styles.year]}>
          <YearStepper {...field("year")} />
        </View>
      </Field>
      {!id && <ExampleLink year={year} ownYear={ownYear} />}
    </FormScreen>
  );
};

export default GoalForm;

const styles = StyleSheet.create({
  year: { paddingHorizontal: 0, justifyContent: "center" },
});

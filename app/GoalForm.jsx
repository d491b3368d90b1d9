import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Chips from "../components/forms/Chips";
import DateField from "../components/forms/DateField";
import Field from "../components/forms/Field";
import FormScreen from "../components/forms/FormScreen";
import { inputBox } from "../components/forms/inputStyle";
import TextField from "../components/forms/TextField";
import { useFields, useForm } from "../components/forms/useForm";
import YearStepper from "../components/forms/YearStepper";
import ColourField from "../components/goalForm/ColourField";
import CountFields from "../components/goalForm/CountFields";
import ExampleLink from "../components/goalForm/ExampleLink";
import RhythmField, {
  KeepsPastField,
} from "../components/goalForm/RhythmField";
import { useOpenedGoal } from "../components/goalForm/useOpenedGoal";
import { useLocale, useTheme } from "../components/providers/contexts";
import Notice from "../components/ui/Notice";
import { CATEGORIES } from "../constants/choices";
import { selectToday } from "../redux/selectors/basics";
import { selectFirstCheckInDay } from "../redux/selectors/checkIns";
import { selectGoal, selectYear } from "../redux/selectors/goals";
import { saveGoal } from "../redux/thunks/goals";
import { noonOf } from "../rules/days";
import { readGoalForm } from "../rules/goalForm";
import { decimalMarkOf } from "../rules/numbers";
import { paceDays } from "../rules/pace";
import { rhythmsOf } from "../rules/rhythms";
import { isTargetOutsideYear } from "../rules/years";

const GoalForm = ({ navigation, route }) => {
  const colors = useTheme();
  const { t, say, format } = useLocale();
  const { id, example } = route.params ?? {};
  const today = useSelector(selectToday);
  const filterYear = useSelector(selectYear);
  const goal = useSelector((state) => selectGoal(state, id));
  const firstCheckIn = useSelector(
    (state) => goal && selectFirstCheckInDay(state, goal),
  );

  const opened = useOpenedGoal(goal, example);
  const { fields, field, changed } = useFields(opened.fields);
  const year = fields.year ?? filterYear;
  const createdAt = goal?.createdAt ?? noonOf(today);
  const { saved, rhythm, count, problems } = readGoalForm(
    fields,
    id ? changed : fields,
    decimalMarkOf(format.number),
  );

  const [keepsPast, setKeepsPast] = useState(true);
  // If the rhythm was changed earlier today, the form asks about the past again, so that the user
  // can still choose "From the start".
  const isChanging =
    Boolean(rhythm) || rhythmsOf(goal ?? {}).some(({ from }) => from === today);
  const asksAboutPast =
    isChanging && Boolean(firstCheckIn) && firstCheckIn < today;

  const form = useForm({
    changed,
    problems,
    thunkOf: () =>
      saveGoal({
        id,
        fields: saved,
        rhythm: asksAboutPast ? fields.rhythm : rhythm,
        keepsPast: asksAboutPast && keepsPast,
        planned: opened.planned,
      }),
    exit: () => navigation.popTo("Tabs", { screen: "goals" }),
  });

  return (
    <FormScreen title={t(id ? "goal.edit" : "goal.new")} form={form}>
      <TextField
        testID="goal-title-input"
        label={t("goal.title")}
        placeholder={t("goal.titleExample")}
        autoFocus={!id && !example}
        problem={form.problemOf("title")}
        {...field("title")}
      />
      {opened.planned.length > 0 && (
        <Notice icon="list-outline">
          {t("counts.subGoals", { count: opened.planned.length })}
        </Notice>
      )}
      <RhythmField
        opened={opened.fields.rhythm}
        problem={form.problemOf("rhythm")}
        {...field("rhythm")}
      />
      {asksAboutPast && (
        <KeepsPastField value={keepsPast} onChange={setKeepsPast} />
      )}
      <CountFields
        field={field}
        problemOf={form.problemOf}
        count={count}
        days={paceDays(
          { year, createdAt, targetDate: fields.targetDate || null },
          firstCheckIn,
        )}
      />
      <DateField
        testID="goal-target-input"
        label={t("goal.targetDate")}
        isOptional
        problem={form.problemOf("targetDate")}
        warning={
          isTargetOutsideYear({ ...fields, year }) &&
          say("goal.outsideYear", { year })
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
          <YearStepper {...field("year")} value={year} />
        </View>
      </Field>
      {!id && <ExampleLink />}
    </FormScreen>
  );
};

export default GoalForm;

const styles = StyleSheet.create({
  year: { paddingHorizontal: 0, justifyContent: "center" },
});

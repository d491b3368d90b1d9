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
import ColourField from "../components/forms/ColourField";
import { useLocale, useTheme } from "../components/providers/contexts";
import { CATEGORIES, CATEGORY_ICONS, EXAMPLES } from "../constants/choices";
import { selectGoals } from "../redux/selectors/basics";
import { selectGoal, selectYear } from "../redux/selectors/goals";
import { saveGoal } from "../redux/thunks/goals";
import { nextColor } from "../rules/goals";
import { fieldProblems } from "../rules/validation";
import { isTargetOutsideYear } from "../rules/years";

const GoalForm = ({ navigation, route }) => {
  const colors = useTheme();
  const { t, say, format } = useLocale();
  const { id, example } = route.params ?? {};
  const goal = useSelector((state) => selectGoal(state, id));
  const filterYear = useSelector(selectYear);
  const color = useSelector((state) => nextColor(selectGoals(state)));

  // A new goal has no year of its own until the user steps to one.
  const { fields, field, changed } = useFields({
    title: goal?.title ?? "",
    description: goal?.description ?? "",
    targetDate: goal?.targetDate ?? null,
    color: goal?.color ?? color,
    category: goal?.category ?? null,
    daysPerWeek: goal?.daysPerWeek ?? null,
    ...(goal && { year: goal.year }),
    ...(example && { title: t(`examples.${example}`), ...EXAMPLES[example] }),
  });
  const year = fields.year ?? filterYear;
  const saved = id ? changed : fields;
  const form = useForm({
    changed,
    problems: fieldProblems("goals", saved),
    thunkOf: () => saveGoal({ id, fields: saved }),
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
      <TextField
        testID="goal-description-input"
        label={t("goal.description")}
        lines={2}
        problem={form.problemOf("description")}
        {...field("description")}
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
      <Chips
        label={t("week.howOften")}
        hint={
          fields.daysPerWeek
            ? t("week.aim", { count: fields.daysPerWeek })
            : t("week.hint")
        }
        options={[
          { value: null, label: t("week.everyDay") },
          ...[1, 2, 3, 4, 5, 6].map((count) => ({
            value: count,
            label: format.digits(count),
            spoken: t("week.aim", { count }),
          })),
        ]}
        {...field("daysPerWeek")}
      />
      <Field label={t("common.year")}>
        <View style={[inputBox(colors), styles.year]}>
          <YearStepper {...field("year")} value={year} />
        </View>
      </Field>
      <ColourField {...field("color")} />
      <Chips
        label={t("goal.category")}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        {...field("category")}
      />
    </FormScreen>
  );
};

export default GoalForm;

const styles = StyleSheet.create({
  year: { paddingHorizontal: 0, justifyContent: "center" },
});

import FormScreen from "../components/forms/FormScreen";
import TextField from "../components/forms/TextField";
import { useFields, useForm } from "../components/forms/useForm";
import { useLocale } from "../components/providers/contexts";
import Notice from "../components/ui/Notice";
import { addSubGoals } from "../redux/thunks/subGoals";
import { groupingMarkOf } from "../rules/numbers";
import { planSeveral } from "../rules/typedLists";

const AddSubGoals = ({ route }) => {
  const { t, format } = useLocale();
  const { fields, field, changed } = useFields({ text: "", count: "" });
  const { planned, problems } = planSeveral(fields, {
    digits: format.digits,
    groupingMark: groupingMarkOf(format.number),
  });
  const titles = planned.map(({ title, done }) =>
    done ? `✓ ${title}` : title,
  );
  const form = useForm({
    changed,
    problems,
    thunkOf: () => addSubGoals({ goalId: route.params.id, planned }),
  });
  const preview = [
    t("counts.subGoals", { count: titles.length }),
    ...titles.slice(0, 2),
  ];
  if (titles.length > 3) preview.push("…");
  if (titles.length > 2) preview.push(titles[titles.length - 1]);

  return (
    <FormScreen title={t("several.title")} form={form}>
      <TextField
        autoFocus
        testID="several-text"
        label={t("several.text")}
        placeholder={t("several.example")}
        lines={4}
        maxLines={8}
        problem={form.problemOf("text")}
        {...field("text")}
      />
      <TextField
        testID="several-count"
        label={t("several.count")}
        inputMode="numeric"
        onSubmitEditing={form.submit}
        problem={form.problemOf("count")}
        {...field("count")}
      />
      {titles.length > 0 && (
        <Notice testID="several-preview" icon="list-outline">
          {preview.join("\n")}
        </Notice>
      )}
    </FormScreen>
  );
};

export default AddSubGoals;

import { StyleSheet, View } from "react-native";
import { plannedWeekly } from "../../rules/pace";
import Field from "../forms/Field";
import Input from "../forms/Input";
import { inputBox } from "../forms/inputStyle";
import TextField from "../forms/TextField";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";

/** Says what was read from the typed numbers, and how much that is per week. */
const Reading = ({ count, days }) => {
  const { t, format } = useLocale();
  const sentence = (message, number) =>
    number && t(message, { amount: format.amount(number, count.unit) });
  const sentences = [
    sentence("count.readTarget", count.target),
    sentence("count.readBefore", count.before),
    sentence("count.weekly", plannedWeekly(count, days)),
    !count.unit && t("count.noUnit"),
  ];
  return (
    <Label testID="count-reading" kind="detail" tone="muted">
      {sentences.filter(Boolean).join(" ")}
    </Label>
  );
};

/**
 * A count's target, unit and amount already done. `count` is what was read from them, and `days`
 * are the first and last days of its pace line.
 */
const CountFields = ({ field, problemOf, count, days }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const input = (name) => ({
    testID: `count-${name}`,
    label: t(`count.${name}`),
    placeholder: t(`count.${name}`),
    "aria-invalid": Boolean(problemOf(name)),
    style: [inputBox(colors, problemOf(name)), styles.input],
    ...field(name),
  });

  return (
    <>
      <Field
        label={t("count.label")}
        problem={problemOf("target") ?? problemOf("unit")}
      >
        <View style={styles.line}>
          <Input inputMode="decimal" {...input("target")} />
          <Input autoCapitalize="none" {...input("unit")} />
        </View>
        {count && <Reading count={count} days={days} />}
      </Field>
      {field("target").value.trim() !== "" && (
        <TextField
          testID="count-before"
          label={t("count.before")}
          inputMode="decimal"
          problem={problemOf("before")}
          {...field("before")}
        />
      )}
    </>
  );
};

export default CountFields;

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 8 },
  input: { flex: 1, minWidth: 0 },
});

import { StyleSheet, View } from "react-native";
import { COUNT_KINDS } from "../../constants/choices";
import ChipRow from "../forms/ChipRow";
import Field from "../forms/Field";
import Input from "../forms/Input";
import { inputBox } from "../forms/inputStyle";
import TextField from "../forms/TextField";
import { useLocale, useTheme } from "../providers/contexts";

/** A count's target, unit, kind and the figure that it starts from. `children` stand below them. */
const CountFields = ({ field, problemOf, children }) => {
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

  const isBegun =
    field("kind").value === "latest" ||
    ["target", "unit", "before"].some((name) => field(name).value !== "");

  return (
    <View style={styles.fields}>
      <Field
        label={t("count.label")}
        problem={problemOf("target") ?? problemOf("unit")}
      >
        <View style={styles.line}>
          <Input inputMode="decimal" {...input("target")} />
          <Input autoCapitalize="none" {...input("unit")} />
        </View>
      </Field>
      <ChipRow
        isRequired
        isSpread
        label={t("count.label")}
        options={COUNT_KINDS.map((kind) => ({
          value: kind,
          testID: `count-${kind}`,
          label: t(`count.${kind}`),
        }))}
        {...field("kind")}
      />
      {isBegun && (
        <TextField
          testID="count-before"
          label={t("count.before")}
          inputMode="decimal"
          problem={problemOf("before")}
          {...field("before")}
        />
      )}
      {children}
    </View>
  );
};

export default CountFields;

const styles = StyleSheet.create({
  fields: { gap: 10 },
  line: { flexDirection: "row", gap: 8 },
  input: { flex: 1, minWidth: 0 },
});

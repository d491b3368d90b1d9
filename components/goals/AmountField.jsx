import { StyleSheet, View } from "react-native";
import Field from "../forms/Field";
import Input from "../forms/Input";
import { inputBox } from "../forms/inputStyle";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";

/** A check-in's amount beside its unit. The amount starts selected, so that typing replaces it. */
const AmountField = ({ unit, problem, hint, ...input }) => {
  const colors = useTheme();
  const { t, listOf } = useLocale();
  return (
    <Field label={t("count.amount")} problem={problem}>
      <View style={styles.line}>
        <Input
          autoFocus
          selectTextOnFocus
          testID="amount-input"
          inputMode="decimal"
          returnKeyType="done"
          label={listOf([t("count.amount"), unit])}
          aria-invalid={Boolean(problem)}
          style={[inputBox(colors, problem), styles.input]}
          {...input}
        />
        <Label tone="muted" style={styles.unit}>
          {unit}
        </Label>
      </View>
      {hint && (
        <Label testID="amount-makes" kind="detail" tone="muted">
          {hint}
        </Label>
      )}
    </Field>
  );
};

export default AmountField;

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  input: { flex: 1, minWidth: 0, fontSize: 24, fontWeight: "700" },
  unit: { maxWidth: "40%" },
});

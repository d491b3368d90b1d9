import { StyleSheet, View } from "react-native";
import Field from "../forms/Field";
import Input from "../forms/Input";
import { inputBox } from "../forms/inputStyle";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";

const AmountField = ({ label, unit, problem, ...input }) => {
  const colors = useTheme();
  const { listOf } = useLocale();
  return (
    <View style={layout.fill}>
      <Field label={label}>
        <View style={styles.box}>
          <Input
            inputMode="decimal"
            returnKeyType="done"
            label={unit ? listOf([label, unit]) : label}
            aria-invalid={Boolean(problem)}
            style={[
              inputBox(colors, problem),
              styles.input,
              unit && styles.beforeUnit,
            ]}
            {...input}
          />
          {unit && (
            <View style={styles.unit}>
              <Label kind="detail" tone="muted" numberOfLines={1}>
                {unit}
              </Label>
            </View>
          )}
        </View>
      </Field>
    </View>
  );
};

/**
 * A day's `amount` and, where the day `canBeAddedTo`, a second field for what is `added`. Only an
 * empty field takes the focus, because iOS would add what is typed to the digits already there.
 */
const AmountFields = ({ field, problems, canBeAddedTo, ...shared }) => {
  const { t } = useLocale();
  const amount = { ...shared, ...field("amount"), problem: problems.amount };
  return (
    <Field problem={problems.amount ?? problems.added}>
      <View style={styles.fields}>
        {canBeAddedTo ? (
          <>
            <AmountField
              testID="amount-so-far"
              label={t("count.soFar")}
              {...amount}
            />
            <AmountField
              autoFocus
              testID="amount-input"
              label={t("common.add")}
              problem={problems.added}
              {...shared}
              {...field("added")}
            />
          </>
        ) : (
          <AmountField
            autoFocus={amount.value === ""}
            testID="amount-input"
            label={t("count.amount")}
            {...amount}
          />
        )}
      </View>
    </Field>
  );
};

export default AmountFields;

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: 8 },
  box: { justifyContent: "center" },
  input: { width: "100%", fontSize: 20, fontWeight: "700" },
  beforeUnit: { paddingEnd: "34%" },
  unit: {
    position: "absolute",
    end: 10,
    maxWidth: "30%",
    pointerEvents: "none",
  },
});

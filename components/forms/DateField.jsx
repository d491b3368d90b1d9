import { StyleSheet, View } from "react-native";
import { useLocale } from "../providers/contexts";
import IconButton from "../ui/IconButton";
import { layout } from "../ui/layout";
import DateInput from "./DateInput";
import Field from "./Field";

const DateField = ({ warning, isOptional, ...input }) => {
  const { t } = useLocale();
  return (
    <Field label={input.label} problem={input.problem} warning={warning}>
      <View style={styles.line}>
        <View style={layout.fill}>
          <DateInput {...input} />
        </View>
        {isOptional && input.value !== null && (
          <IconButton
            icon="close-circle-outline"
            tone="muted"
            label={t("common.clearDate")}
            onPress={() => input.onChange(null)}
          />
        )}
      </View>
    </Field>
  );
};

export default DateField;

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
});

import { StyleSheet, TextInput } from "react-native";
import { useLocale, useTheme } from "../providers/contexts";
import { recordInputPress } from "./useRevealInput";

/**
 * A text input. It sets no `maxLength`, which would silently cut pasted text short, and count an
 * emoji as two characters.
 */
const Input = ({ label, value, onChange, style, ...rest }) => {
  const colors = useTheme();
  const { t, rtl } = useLocale();
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onPressIn={recordInputPress}
      inputAccessoryViewButtonLabel={t("common.done")}
      placeholderTextColor={colors.muted}
      style={[
        styles.input,
        { color: colors.text },
        rtl && styles.fromRight,
        style,
      ]}
      {...rest}
    />
  );
};

export default Input;

const styles = StyleSheet.create({
  input: { fontSize: 16, paddingVertical: 10 },
  // Unlike Text, an input's left and right are not swapped in a mirrored layout.
  fromRight: { textAlign: "right" },
});

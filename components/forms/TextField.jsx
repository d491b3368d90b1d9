import { Platform, StyleSheet } from "react-native";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import Field from "./Field";
import Input from "./Input";
import { inputBox } from "./inputStyle";

const heightOf = (lines) => 20 + 22 * lines;

/**
 * A labelled text input. With several `lines` it grows with its text, up to `maxLines` if given.
 * `count` ({ done, total }) shows how much of a limit is used.
 */
const TextField = ({
  problem,
  warning,
  lines = 1,
  maxLines,
  count,
  onSubmitEditing,
  ...input
}) => {
  const colors = useTheme();
  const { t } = useLocale();
  const tall = [
    styles.growing,
    { minHeight: heightOf(lines), maxHeight: maxLines && heightOf(maxLines) },
  ];
  return (
    <Field label={input.label} problem={problem} warning={warning}>
      <Input
        aria-invalid={Boolean(problem)}
        style={[inputBox(colors, problem), lines > 1 && tall]}
        {...(lines > 1 ? { multiline: true } : { onSubmitEditing })}
        {...input}
      />
      {count && (
        <Label testID="text-count" kind="detail" tone="muted">
          {t("common.outOf", count)}
        </Label>
      )}
    </Field>
  );
};

export default TextField;

const styles = StyleSheet.create({
  growing: {
    textAlignVertical: "top",
    ...Platform.select({ web: { fieldSizing: "content", width: "100%" } }),
  },
});

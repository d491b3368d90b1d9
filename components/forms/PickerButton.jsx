import { StyleSheet } from "react-native";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import Tap from "../ui/Tap";
import { inputBox } from "./inputStyle";

/** A button that looks like an input and opens a picker. */
const PickerButton = ({ label, text, placeholder, icon, problem, ...tap }) => {
  const colors = useTheme();
  const { listOf } = useLocale();
  return (
    <Tap
      aria-label={listOf([label, text ?? placeholder])}
      style={[inputBox(colors, problem), styles.button]}
      {...tap}
    >
      <Label
        tone={text ? "text" : "muted"}
        numberOfLines={2}
        style={layout.fill}
      >
        {text ?? placeholder}
      </Label>
      <Icon name={icon} size={20} tone="muted" />
    </Tap>
  );
};

export default PickerButton;

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 8 },
});

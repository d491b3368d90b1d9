import { StyleSheet } from "react-native";
import { useTheme } from "../providers/contexts";
import Icon from "./Icon";
import Label from "./Label";
import Tap from "./Tap";

const LOOKS = {
  primary: { fill: "primary", ink: "onPrimary" },
  soft: { fill: "tint", ink: "primary" },
  quiet: { fill: "ground", ink: "primary" },
  danger: { fill: "error", ink: "ground" },
};

const PillButton = ({ label, icon, look = "primary", style, ...rest }) => {
  const colors = useTheme();
  const { fill, ink } = LOOKS[look];
  return (
    <Tap
      style={[styles.pill, { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} tone={ink} />}
      <Label
        kind="strong"
        tone={ink}
        centered
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Label>
    </Tap>
  );
};

export default PillButton;

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    borderRadius: 100,
    paddingHorizontal: 16,
    paddingVertical: 6,
    flexDirection: "row",
    gap: 6,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { flexShrink: 1, minWidth: 0 },
});

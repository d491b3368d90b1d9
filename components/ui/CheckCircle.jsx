import { StyleSheet } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Icon from "./Icon";
import Tap from "./Tap";

/**
 * A check-in's checkbox, empty until checked. A locked circle looks faded but still takes a tap, so
 * that the app can say why it is locked.
 */
const CheckCircle = ({
  checked,
  color,
  label,
  isLocked,
  isDashed,
  style,
  ...rest
}) => {
  const colors = useTheme();
  const paint = {
    borderColor: color,
    backgroundColor: checked ? color : colors.ground,
  };
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      style={[
        styles.circle,
        paint,
        isDashed && !checked && styles.dashed,
        isLocked && styles.locked,
        style,
      ]}
      {...rest}
    >
      {checked && <Icon name="checkmark" size={26} tone="ground" />}
    </Tap>
  );
};

export default CheckCircle;

const styles = StyleSheet.create({
  circle: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  dashed: { borderStyle: "dashed", borderWidth: 1.5 },
  locked: { opacity: 0.45 },
});

import { StyleSheet, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Icon from "./Icon";
import Tap from "./Tap";

/** A check-in's checkbox. A locked one looks faded but still takes the tap, to give the reason. */
const CheckCircle = ({ checked, label, isLocked, ...rest }) => {
  const colors = useTheme();
  const paint = checked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.muted };
  return (
    <Tap role="checkbox" aria-checked={checked} aria-label={label} {...rest}>
      <View style={[styles.circle, paint, isLocked && styles.locked]}>
        <Icon name="checkmark" tone={checked ? "onPrimary" : "muted"} />
      </View>
    </Tap>
  );
};

export default CheckCircle;

const styles = StyleSheet.create({
  circle: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    borderWidth: 1.5,
    alignItems: "center",
    justifyContent: "center",
  },
  locked: { opacity: 0.45 },
});

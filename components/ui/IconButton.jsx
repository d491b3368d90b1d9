import { StyleSheet } from "react-native";
import { TARGET } from "../../constants/theme";
import Icon from "./Icon";
import Tap from "./Tap";

const IconButton = ({ icon, label, tone, size, style, ...rest }) => (
  <Tap
    aria-label={label}
    style={[styles.button, rest.disabled && styles.disabled, style]}
    {...rest}
  >
    <Icon name={icon} tone={tone} size={size} />
  </Tap>
);

export default IconButton;

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.3 },
});

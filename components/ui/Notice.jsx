import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import Label from "./Label";

/** A line of help, a warning or an error, beside what it is about. */
const Notice = ({
  isError,
  icon = isError ? "alert-circle" : "information-circle-outline",
  children,
  style,
  ...rest
}) => (
  <View
    role={isError ? "alert" : undefined}
    aria-live="polite"
    style={[styles.notice, style]}
    {...rest}
  >
    <Icon name={icon} size={16} tone={isError ? "error" : "muted"} />
    <Label kind="detail" tone={isError ? "error" : "muted"} style={styles.text}>
      {children}
    </Label>
  </View>
);

export default Notice;

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});

import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import Icon from "./Icon";
import Label from "./Label";

/** A line of help, a warning or an error, beside what it is about. An error or a warning is also spoken. */
const Notice = ({
  isError,
  isWarning,
  icon = "information-circle-outline",
  children,
  style,
  ...rest
}) => {
  const tone = isError ? "error" : "muted";
  const isAlert = Boolean(isError || isWarning);
  const alertIcon = isError ? "alert-circle" : "warning-outline";

  // iOS has no live regions, so an alert is announced there.
  useEffect(() => {
    if (isAlert && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(children);
  }, [isAlert, children]);

  return (
    <View
      role={isError ? "alert" : undefined}
      aria-live="polite"
      // React Native would otherwise flatten this view away, and its live region with it.
      collapsable={false}
      style={[styles.notice, style]}
      {...rest}
    >
      <Icon name={isAlert ? alertIcon : icon} size={16} tone={tone} />
      <Label kind="detail" tone={tone} style={styles.text}>
        {children}
      </Label>
    </View>
  );
};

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

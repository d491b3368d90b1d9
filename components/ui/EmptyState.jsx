import { StyleSheet, View } from "react-native";
import { useTheme } from "../providers/contexts";
import Icon from "./Icon";
import Label from "./Label";

const EmptyState = ({ icon, title, hint, children }) => {
  const colors = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: colors.tint }]}>
        <Icon name={icon} size={36} tone="primary" />
      </View>
      <Label kind="heading" centered>
        {title}
      </Label>
      {hint && (
        <Label tone="muted" centered>
          {hint}
        </Label>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

export default EmptyState;

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: 10,
    paddingTop: 32,
    paddingBottom: 12,
    paddingHorizontal: 20,
  },
  badge: {
    width: 80,
    height: 80,
    borderRadius: 40,
    marginBottom: 6,
    alignItems: "center",
    justifyContent: "center",
  },
  actions: { minWidth: 180, marginTop: 10, gap: 10 },
});

import { StyleSheet, View } from "react-native";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";

/** Stands where "Mark complete" was, so that a second tap there does nothing. */
const CompletedFooter = () => (
  <View style={styles.footer}>
    <Icon name="star" size={18} tone="star" />
    <Label kind="strong" tone="muted">
      {useLocale().t("completion.star")}
    </Label>
  </View>
);

export default CompletedFooter;

const styles = StyleSheet.create({
  footer: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
});

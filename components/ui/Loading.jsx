import { ActivityIndicator, StyleSheet } from "react-native";
import { useLocale, useTheme } from "../providers/contexts";

const Loading = () => {
  const colors = useTheme();
  const { t } = useLocale();
  return (
    <ActivityIndicator
      aria-label={t("common.working")}
      size="large"
      color={colors.accent}
      style={styles.fill}
    />
  );
};

export default Loading;

const styles = StyleSheet.create({ fill: { flex: 1, padding: 24 } });

import { useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useLocale } from "../components/providers/contexts";
import EmptyState from "../components/ui/EmptyState";
import PillButton from "../components/ui/PillButton";
import { restartApp } from "../services/restart";
import { deferred, loadDeferred } from "./deferred";

const BackupButton = deferred("BackupButton");

const CrashScreen = () => {
  const { t } = useLocale();
  useEffect(() => {
    loadDeferred();
  }, []);

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="warning-outline"
        title={t("crash.title")}
        hint={t("crash.body")}
      >
        <PillButton label={t("crash.restart")} onPress={() => restartApp()} />
        <BackupButton />
      </EmptyState>
    </ScrollView>
  );
};

export default CrashScreen;

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center" },
});

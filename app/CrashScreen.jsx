import { ScrollView, StyleSheet } from "react-native";
import { useLocale } from "../components/providers/contexts";
import { useBackup } from "../components/settings/useBackup";
import EmptyState from "../components/ui/EmptyState";
import Label from "../components/ui/Label";
import { layout } from "../components/ui/layout";
import PillButton from "../components/ui/PillButton";
import { restartApp } from "../services/restart";

const CrashScreen = ({ error }) => {
  const { t } = useLocale();
  const backUp = useBackup();
  return (
    <ScrollView contentContainerStyle={[layout.page, styles.page]}>
      <EmptyState
        icon="warning-outline"
        title={t("crash.title")}
        hint={t("crash.body")}
      >
        <PillButton label={t("crash.restart")} onPress={() => restartApp()} />
        <PillButton
          testID="backup"
          look="soft"
          label={t("backup.title")}
          onPress={backUp}
        />
      </EmptyState>
      <Label kind="detail" tone="muted" centered selectable numberOfLines={6}>
        {String(error)}
      </Label>
    </ScrollView>
  );
};

export default CrashScreen;

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center" },
});

import { useEffect, useState } from "react";
import { ScrollView } from "react-native";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog";
import { useDialog, useLocale } from "../../components/providers/contexts";
import RestoreRefusal from "../../components/settings/RestoreRefusal";
import { useBackupRows } from "../../components/settings/useBackupRows";
import { usePreferenceRows } from "../../components/settings/usePreferenceRows";
import { useSupport } from "../../components/settings/useSupport";
import { layout } from "../../components/ui/layout";
import LinkRow from "../../components/ui/LinkRow";
import Screen from "../../components/ui/Screen";
import { appInfo } from "../../services/appInfo";

const Settings = ({ navigation }) => {
  const ask = useDialog();
  const { t } = useLocale();
  const [refusal, setRefusal] = useState(null);

  useEffect(
    () => navigation.addListener("blur", () => setRefusal(null)),
    [navigation],
  );

  const showAbout = () => {
    const { name, version } = appInfo();
    ask(ConfirmDialog, {
      title: name,
      body: `${t("settings.version", { version })}\n\n${t("settings.aboutBody")}`,
      cancel: t("common.close"),
    });
  };

  const rows = [
    ...usePreferenceRows(),
    {
      icon: "star-outline",
      title: t("milestone.mark"),
      onPress: () => navigation.navigate("AchievementForm", {}),
    },
    {
      icon: "trophy-outline",
      title: t("completion.list"),
      onPress: () => navigation.navigate("CompletedGoals"),
    },
    ...useBackupRows(setRefusal),
    { icon: "mail-outline", title: t("support.title"), onPress: useSupport() },
    {
      icon: "information-circle-outline",
      title: t("settings.about"),
      onPress: showAbout,
    },
  ];

  return (
    <Screen
      isTab
      title={t("tabs.settings")}
      footer={refusal && <RestoreRefusal refusal={refusal} />}
    >
      <ScrollView contentContainerStyle={layout.page}>
        {rows.map((row) => (
          <LinkRow key={row.icon} {...row} />
        ))}
      </ScrollView>
    </Screen>
  );
};

export default Settings;

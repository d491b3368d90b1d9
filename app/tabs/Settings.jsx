import { useEffect, useState } from "react";
import { ScrollView } from "react-native";
import { useSelector } from "react-redux";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog";
import { useDialog, useLocale } from "../../components/providers/contexts";
import { useBackup } from "../../components/settings/useBackup";
import { usePreferenceRows } from "../../components/settings/usePreferenceRows";
import { useRestore } from "../../components/settings/useRestore";
import { useSupport } from "../../components/settings/useSupport";
import Label from "../../components/ui/Label";
import { layout } from "../../components/ui/layout";
import LinkRow from "../../components/ui/LinkRow";
import Notice from "../../components/ui/Notice";
import Screen from "../../components/ui/Screen";
import { selectSettings } from "../../redux/selectors/basics";
import { localDayOf } from "../../rules/days";
import { appInfo } from "../../services/appInfo";

const Settings = ({ navigation }) => {
  const ask = useDialog();
  const { t, format, explain } = useLocale();
  const { lastBackupAt } = useSelector(selectSettings);
  const restore = useRestore();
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
    {
      testID: "backup",
      icon: "share-outline",
      title: t("backup.title"),
      detail: lastBackupAt
        ? t("backup.last", {
            date: format.day(localDayOf(lastBackupAt), "medium"),
          })
        : t("backup.never"),
      children: (
        <Label kind="detail" tone="muted">
          {t("backup.deviceOnly")}
        </Label>
      ),
      onPress: useBackup(),
    },
    {
      testID: "restore",
      icon: "download-outline",
      title: t("restore.title"),
      onPress: () => {
        setRefusal(null);
        restore().then(setRefusal);
      },
    },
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
      footer={
        refusal && (
          <Notice isError testID="restore-error" style={layout.fill}>
            {`${t("restore.invalid")}\n${explain(refusal)}`}
          </Notice>
        )
      }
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

import { StyleSheet, View } from "react-native";
import { GUTTER, TARGET } from "../../constants/theme";
import { unlock } from "../../redux/thunks/backup";
import { restartApp } from "../../services/restart";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";
import Notice from "../ui/Notice";
import PillButton from "../ui/PillButton";
import { useBackupWords } from "./useBackup";

/** What cannot be read, and the way out of it. */
const DamageNotice = ({ damage }) => {
  const ask = useDialog();
  const { t, explain } = useLocale();
  const words = useBackupWords();
  const run = useAction(() => unlock(words));

  const askToUnlock = async () => {
    const question = {
      title: t("unlock.title"),
      body: t("unlock.body"),
      confirm: t("unlock.confirm"),
    };
    if (await ask(ConfirmDialog, question)) run();
  };
  const remedy =
    damage.reason === "storeUnreadable"
      ? {
          testID: "restart",
          label: t("crash.restart"),
          onPress: () => restartApp(),
        }
      : { testID: "unlock", label: t("unlock.confirm"), onPress: askToUnlock };

  return (
    <View testID="damage" style={styles.notice}>
      <Notice isError style={styles.text}>
        {explain(damage)}
      </Notice>
      {damage.reason !== "storeNewer" && (
        <PillButton look="soft" style={styles.button} {...remedy} />
      )}
    </View>
  );
};

export default DamageNotice;

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 6,
  },
  text: { flex: 1 },
  button: { minHeight: TARGET, maxWidth: "45%" },
});

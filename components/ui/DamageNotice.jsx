import { StyleSheet, View } from "react-native";
import { GUTTER, TARGET } from "../../constants/theme";
import { unlock } from "../../redux/thunks/backup";
import { restartApp } from "../../services/restart";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useRecoveryWords } from "../hooks/useRecoveryWords";
import { useDialog, useLocale } from "../providers/contexts";
import Notice from "./Notice";
import PillButton from "./PillButton";

/**
 * Says what cannot be read, with a button for the way out. A store from a newer version gets no
 * button, since only updating the app opens it.
 */
const DamageNotice = ({ damage }) => {
  const ask = useDialog();
  const { t, explain } = useLocale();
  const words = useRecoveryWords();
  const runUnlock = useAction(() => unlock(words));

  const askToUnlock = async () => {
    const question = {
      title: t("unlock.title"),
      body: t("unlock.body"),
      confirm: t("unlock.confirm"),
    };
    if (await ask(ConfirmDialog, question)) runUnlock();
  };

  const wayOut =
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
        <PillButton look="soft" style={styles.button} {...wayOut} />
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

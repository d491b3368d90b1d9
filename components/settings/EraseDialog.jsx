import { ScrollView, StyleSheet } from "react-native";
import Dialog from "../dialogs/Dialog";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import LinkRow from "../ui/LinkRow";
import PillButton from "../ui/PillButton";

/** Asks before erasing data that a backup could keep. Its own answers are "erase" and "backUp". */
const EraseDialog = ({
  title,
  subject,
  body,
  confirm,
  testID = "confirm",
  onClose,
}) => {
  const { t } = useLocale();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={
        <PillButton
          testID={testID}
          look="danger"
          label={confirm}
          onPress={() => onClose("erase")}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        {subject && <Label kind="title">{subject}</Label>}
        <Label tone="muted">{body}</Label>
        <LinkRow
          isAction
          testID="back-up-first"
          icon="share-outline"
          title={t("restore.backUpFirst")}
          onPress={() => onClose("backUp")}
        />
      </ScrollView>
    </Dialog>
  );
};

export default EraseDialog;

const styles = StyleSheet.create({ content: { gap: 8 } });

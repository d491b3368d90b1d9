import { ScrollView, StyleSheet } from "react-native";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";
import Dialog from "./Dialog";

/** Answers true, false for the cancel button, or nothing when dismissed. With no `confirm` it only informs. */
const ConfirmDialog = ({
  title,
  subject,
  body,
  confirm,
  cancel,
  isDestructive,
  testID = "confirm",
  onClose,
}) => {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      cancel={cancel}
      buttons={
        confirm && (
          <PillButton
            testID={testID}
            look={isDestructive ? "danger" : "primary"}
            label={confirm}
            onPress={() => onClose(true)}
          />
        )
      }
    >
      <ScrollView contentContainerStyle={styles.texts}>
        {subject && <Label kind="title">{subject}</Label>}
        {body && <Label tone="muted">{body}</Label>}
      </ScrollView>
    </Dialog>
  );
};

export default ConfirmDialog;

const styles = StyleSheet.create({ texts: { gap: 8 } });

import { ScrollView, StyleSheet } from "react-native";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";
import Dialog from "./Dialog";

/**
 * Answers true for the confirm button, false for the cancel button, and undefined when dismissed.
 * With no `confirm` it only informs. `thirdChoice` ({ label, answer, testID }) adds another button.
 */
const ConfirmDialog = ({
  title,
  subject,
  body,
  confirm,
  cancel,
  isDestructive,
  thirdChoice,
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
      {thirdChoice && (
        <PillButton
          testID={thirdChoice.testID}
          look="soft"
          label={thirdChoice.label}
          onPress={() => onClose(thirdChoice.answer)}
        />
      )}
    </Dialog>
  );
};

export default ConfirmDialog;

const styles = StyleSheet.create({ texts: { gap: 8 } });

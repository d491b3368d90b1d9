import { ScrollView } from "react-native";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";
import Dialog from "./Dialog";

/** Answers true, false for the cancel button, or nothing when dismissed. With no `confirm` it only informs. */
const ConfirmDialog = ({
  title,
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
      {body && (
        <ScrollView>
          <Label tone="muted">{body}</Label>
        </ScrollView>
      )}
    </Dialog>
  );
};

export default ConfirmDialog;

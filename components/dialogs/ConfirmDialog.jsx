import { ScrollView } from "react-native";
import { useLocale } from "../providers/contexts";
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
  const { t } = useLocale();
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      buttons={
        <>
          <PillButton
            look="soft"
            label={cancel ?? t("common.cancel")}
            onPress={() => onClose(false)}
          />
          {confirm && (
            <PillButton
              testID={testID}
              look={isDestructive ? "danger" : "primary"}
              label={confirm}
              onPress={() => onClose(true)}
            />
          )}
        </>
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

import { useState } from "react";
import Dialog from "../dialogs/Dialog";
import { useLocale } from "../providers/contexts";
import PillButton from "../ui/PillButton";

/** iOS's pickers have no dialog of their own. This one draws `children(picked, setPicked)`, and answers with what was picked. */
const PickerDialog = ({ title, value, onClose, children }) => {
  const { t } = useLocale();
  const [picked, setPicked] = useState(value);
  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={
        <PillButton
          testID="confirm"
          label={t("common.save")}
          onPress={() => onClose(picked)}
        />
      }
    >
      {children(picked, setPicked)}
    </Dialog>
  );
};

export default PickerDialog;

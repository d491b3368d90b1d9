import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import Dialog from "../dialogs/Dialog";
import { useLocale, useTheme } from "../providers/contexts";
import PillButton from "../ui/PillButton";
import { pickerProps } from "./pickerProps";

/** iOS has a picker but no dialog of its own. Answers with a day. */
const DateDialog = ({ title, day, onClose }) => {
  const colors = useTheme();
  const { t, tag } = useLocale();
  const [picked, setPicked] = useState(day);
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
      <DateTimePicker
        testID="date-picker"
        display="inline"
        locale={tag}
        accentColor={colors.primary}
        themeVariant={colors.scheme}
        {...pickerProps(picked, setPicked)}
      />
    </Dialog>
  );
};

export default DateDialog;

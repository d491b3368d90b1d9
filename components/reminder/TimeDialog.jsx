import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Dialog from "../dialogs/Dialog";
import { useLocale, useTheme } from "../providers/contexts";
import PillButton from "../ui/PillButton";
import { timePickerProps } from "./timePicker";

/** iOS has a time picker but no dialog of its own. This one answers with a time of day. */
const TimeDialog = ({ title, time, onClose }) => {
  const colors = useTheme();
  const { t, tag } = useLocale();
  const [picked, setPicked] = useState(time);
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
      <View style={styles.wheels}>
        <DateTimePicker
          testID="time-picker"
          display="spinner"
          locale={tag}
          themeVariant={colors.scheme}
          {...timePickerProps(picked, setPicked)}
        />
      </View>
    </Dialog>
  );
};

export default TimeDialog;

// The picker takes its own width. On a narrow phone its empty sides are cut off evenly.
const styles = StyleSheet.create({
  wheels: {
    flexDirection: "row",
    justifyContent: "center",
    overflow: "hidden",
  },
});

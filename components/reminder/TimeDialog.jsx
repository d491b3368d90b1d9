import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet, View } from "react-native";
import { deviceHourCycle } from "../../services/deviceLocale";
import PickerDialog from "../forms/PickerDialog";
import { useLocale, useTheme } from "../providers/contexts";
import { timePickerProps } from "./timePicker";

/** iOS's time picker. It answers with a time of day, and takes its 12 or 24 hours from its locale. */
const TimeDialog = ({ title, time, onClose }) => {
  const colors = useTheme();
  const { tag } = useLocale();
  return (
    <PickerDialog title={title} value={time} onClose={onClose}>
      {(picked, setPicked) => (
        <View style={styles.wheels}>
          <DateTimePicker
            testID="time-picker"
            display="spinner"
            locale={`${tag}-u-hc-${deviceHourCycle()}`}
            themeVariant={colors.scheme}
            {...timePickerProps(picked, setPicked)}
          />
        </View>
      )}
    </PickerDialog>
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

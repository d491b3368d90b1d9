import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import PickerDialog from "./PickerDialog";
import { useLocale, useTheme } from "../providers/contexts";
import { pickerProps } from "./pickerProps";

/** iOS's date picker. It answers with a day. */
const DateDialog = ({ title, day, onClose }) => {
  const colors = useTheme();
  const { tag } = useLocale();
  // The picker takes its own width, whatever its style says, so a wider one is scaled down.
  const [room, setRoom] = useState(0);
  const [width, setWidth] = useState(0);
  const scale = room && width > room ? room / width : 1;
  return (
    <PickerDialog title={title} value={day} onClose={onClose}>
      {(picked, setPicked) => (
        <View
          testID="date-room"
          style={styles.room}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        >
          <View
            testID="date-fit"
            style={{ transform: [{ scale }] }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <DateTimePicker
              testID="date-picker"
              display="inline"
              locale={tag}
              accentColor={colors.primary}
              themeVariant={colors.scheme}
              {...pickerProps(picked, setPicked)}
            />
          </View>
        </View>
      )}
    </PickerDialog>
  );
};

export default DateDialog;

// In a row, a child keeps its own width and overflows evenly.
const styles = StyleSheet.create({
  room: {
    flexDirection: "row",
    justifyContent: "center",
    marginHorizontal: -16,
  },
});

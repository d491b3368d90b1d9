import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Dialog from "../dialogs/Dialog";
import { useLocale, useTheme } from "../providers/contexts";
import PillButton from "../ui/PillButton";
import { pickerProps } from "./pickerProps";

/** iOS has a picker but no dialog of its own. Answers with a day. */
const DateDialog = ({ title, day, onClose }) => {
  const colors = useTheme();
  const { t, tag } = useLocale();
  const [picked, setPicked] = useState(day);
  // The picker takes its own width, whatever its style says, so a wider one is scaled down.
  const [room, setRoom] = useState(0);
  const [width, setWidth] = useState(0);
  const scale = room && width > room ? room / width : 1;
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
    </Dialog>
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

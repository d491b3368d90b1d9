import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Keyboard, Platform } from "react-native";
import { useSelector } from "react-redux";
import { selectToday, selectWeekStart } from "../../redux/selectors/basics";
import { useDialog, useLocale } from "../providers/contexts";
import DateDialog from "./DateDialog";
import PickerButton from "./PickerButton";
import { pickerProps } from "./pickerProps";

const DateInput = ({ value, onChange, ...button }) => {
  const ask = useDialog();
  const { t, format } = useLocale();
  const weekStart = useSelector(selectWeekStart);
  const today = useSelector(selectToday);

  const open = async () => {
    Keyboard.dismiss();
    const day = value ?? today;
    if (Platform.OS === "android")
      return DateTimePickerAndroid.open({
        ...pickerProps(day, onChange),
        firstDayOfWeek: weekStart,
      });
    const picked = await ask(DateDialog, { title: button.label, day });
    if (picked) onChange(picked);
  };

  return (
    <PickerButton
      icon="calendar-outline"
      text={value && format.day(value, "full")}
      placeholder={t("common.chooseDate")}
      onPress={open}
      {...button}
    />
  );
};

export default DateInput;

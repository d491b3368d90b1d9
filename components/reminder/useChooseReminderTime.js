import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import { selectReminderTime } from "../../redux/selectors/reminder";
import { turnReminderOn } from "../../redux/thunks/settings";
import { logFault } from "../../services/log";
import { reminders } from "../../services/reminders";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";
import TimeDialog from "./TimeDialog";
import { timePickerProps } from "./timePicker";

const SUGGESTED_TIME = "20:00";

/**
 * Returns the function that asks for a time, then for the system's permission, and turns the
 * reminder on. The time is saved even if permission is refused, and the Settings row then says so.
 */
export const useChooseReminderTime = ({ onChosen } = {}) => {
  const ask = useDialog();
  const { t } = useLocale();
  const time = useSelector(selectReminderTime) ?? SUGGESTED_TIME;
  const save = useAction(turnReminderOn);
  const title = t("reminder.title");

  const turnOn = async (picked) => {
    await reminders.askPermission(title).catch(logFault);
    await save(picked);
    onChosen?.();
  };

  return async () => {
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open(timePickerProps(time, turnOn));
      return;
    }
    const picked = await ask(TimeDialog, { title, time });
    if (picked) await turnOn(picked);
  };
};

import { useSelector } from "react-redux";
import {
  selectReminderProblem,
  selectReminderTime,
} from "../../redux/selectors/reminder";
import { turnReminderOff } from "../../redux/thunks/settings";
import { logFault } from "../../services/log";
import { reminders } from "../../services/reminders";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import Notice from "../ui/Notice";
import ReminderSwitch from "./ReminderSwitch";
import { formatTime } from "./timePicker";
import { useChooseReminderTime } from "./useChooseReminderTime";

/** The reminder's row in Settings, or null in a browser. */
export const useReminderRow = () => {
  const { t, tag } = useLocale();
  const time = useSelector(selectReminderTime);
  const problem = useSelector(selectReminderProblem);
  const chooseTime = useChooseReminderTime();
  const turnOff = useAction(turnReminderOff);
  if (!reminders) return null;

  const isOn = time !== null;
  const title = t("reminder.title");
  const openSettings = () => reminders.openSettings(title).catch(logFault);

  return {
    testID: "setting-reminder",
    icon: "notifications-outline",
    title,
    detail: isOn
      ? t("reminder.around", { time: formatTime(time, tag) })
      : t("reminder.off"),
    children: problem && <Notice isWarning>{t(`reminder.${problem}`)}</Notice>,
    trailing: null,
    controls: (
      <ReminderSwitch isOn={isOn} onPress={isOn ? turnOff : chooseTime} />
    ),
    onPress: problem === "blocked" ? openSettings : chooseTime,
  };
};

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectReminderTime } from "../../redux/selectors/reminder";
import { statusFiltered, yearFiltered } from "../../redux/slices/view";
import { reminders } from "../../services/reminders";

/**
 * A tap on a reminder opens today's Active list, and a form with unsaved changes asks first.
 * A tap that starts the app needs no handling, because the app always starts on that list.
 */
export const useReminderTap = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOn = useSelector((state) => selectReminderTime(state) !== null);

  useEffect(() => {
    if (!reminders || !isOn) return undefined;
    return reminders.onTap(() => {
      dispatch(yearFiltered(null));
      dispatch(statusFiltered("active"));
      navigation.popTo("Tabs", { screen: "goals" });
    });
  }, [isOn, dispatch, navigation]);
};

import { useSelector } from "react-redux";
import { selectSettings } from "../../redux/selectors/basics";
import { useDeviceWeekStart } from "../../services/deviceLocale";
import { useLocale } from "../providers/contexts";

/** The first day of the week, 0 for Sunday: the user's choice, the device's, or the language's. */
export const useWeekStart = () => {
  const chosen = useSelector((state) => selectSettings(state).weekStart);
  const onDevice = useDeviceWeekStart();
  const { usualWeekStart } = useLocale();
  return chosen ?? onDevice ?? usualWeekStart;
};

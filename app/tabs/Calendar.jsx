import { useNavigationState } from "@react-navigation/native";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import CalendarBody from "../../components/calendar/CalendarBody";
import { useLocale } from "../../components/providers/contexts";
import IconButton from "../../components/ui/IconButton";
import { layout } from "../../components/ui/layout";
import PillButton from "../../components/ui/PillButton";
import Screen from "../../components/ui/Screen";
import Toggle from "../../components/ui/Toggle";
import { TARGET } from "../../constants/theme";
import {
  selectChosenGoal,
  selectShowsYear,
} from "../../redux/selectors/calendar";
import {
  goalChosen,
  monthChosen,
  yearViewChosen,
} from "../../redux/slices/calendar";

/** While the calendar shows one goal alone, that goal's name is the title. */
const Calendar = ({ route }) => {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const listRef = useRef(null);
  const showsYear = useSelector(selectShowsYear);
  const chosen = useSelector(selectChosenGoal);
  // The grid is unmounted while another tab shows, so a check-in there redraws nothing here.
  const isShown = useNavigationState(
    ({ routes, index }) => routes[index].key === route.key,
  );

  /** Changes what the calendar shows, and scrolls to the top, where the result is. */
  const show = (action) => {
    dispatch(action);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen
      isTab
      title={chosen?.title ?? t("tabs.calendar")}
      actions={
        <>
          {chosen && (
            <IconButton
              testID="show-all"
              icon="close-circle"
              tone="muted"
              label={t("calendar.showAll")}
              onPress={() => show(goalChosen(null))}
            />
          )}
          <PillButton
            testID="month-today"
            look="quiet"
            label={t("common.today")}
            onPress={() => show(monthChosen(null))}
            style={styles.today}
          />
        </>
      }
    >
      <Toggle
        options={[
          { value: false, label: t("calendar.month"), testID: "view-month" },
          { value: true, label: t("common.year"), testID: "view-year" },
        ]}
        value={showsYear}
        onChange={(value) => show(yearViewChosen(value))}
        style={layout.gutter}
      />
      {isShown && <CalendarBody listRef={listRef} onShow={show} />}
    </Screen>
  );
};

export default Calendar;

const styles = StyleSheet.create({
  today: { minHeight: TARGET, paddingHorizontal: 10, marginEnd: -10 },
});

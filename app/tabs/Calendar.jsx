import { useNavigationState } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import PeriodList from "../../components/calendar/PeriodList";
import { useLocale } from "../../components/providers/contexts";
import IconButton from "../../components/ui/IconButton";
import { layout } from "../../components/ui/layout";
import PillButton from "../../components/ui/PillButton";
import Screen from "../../components/ui/Screen";
import Toggle from "../../components/ui/Toggle";
import { TARGET } from "../../constants/theme";
import { selectChosenGoal } from "../../redux/selectors/calendar";
import {
  goalChosen,
  monthChosen,
  yearViewChosen,
} from "../../redux/slices/calendar";
import { monthOf } from "../../rules/days";

/** While it shows one goal alone, that goal's name is its title. */
const Calendar = ({ route }) => {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const month = useSelector(
    ({ calendar, today }) => calendar.month ?? monthOf(today),
  );
  const showsYear = useSelector(({ calendar }) => calendar.showsYear);
  const chosen = useSelector(selectChosenGoal);
  // Behind another tab the grid is not kept, so a check-in there redraws nothing here.
  const isShown = useNavigationState(
    ({ routes, index }) => routes[index].key === route.key,
  );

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
              onPress={() => dispatch(goalChosen(null))}
            />
          )}
          <PillButton
            testID="month-today"
            look="soft"
            label={t("common.today")}
            onPress={() => dispatch(monthChosen(null))}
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
        onChange={(value) => dispatch(yearViewChosen(value))}
        style={layout.gutter}
      />
      {isShown && <PeriodList month={month} isYear={showsYear} />}
    </Screen>
  );
};

export default Calendar;

const styles = StyleSheet.create({
  today: { minHeight: TARGET, borderRadius: 10 },
});

import { useNavigationState } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import MonthView from "../../components/calendar/MonthView";
import { useLocale } from "../../components/providers/contexts";
import PillButton from "../../components/ui/PillButton";
import Screen from "../../components/ui/Screen";
import { TARGET } from "../../constants/theme";
import { addMonths, monthOf } from "../../rules/days";

const Calendar = ({ route }) => {
  const { t } = useLocale();
  const thisMonth = useSelector((state) => monthOf(state.today));
  const [picked, setPicked] = useState(null);
  // Behind another tab the grid is not kept, so a check-in there redraws nothing here.
  const isShown = useNavigationState(
    ({ routes, index }) => routes[index].key === route.key,
  );
  const turn = (by) => setPicked((month) => addMonths(month ?? thisMonth, by));

  return (
    <Screen
      isTab
      title={t("tabs.calendar")}
      actions={
        <PillButton
          testID="month-today"
          look="soft"
          label={t("common.today")}
          onPress={() => setPicked(null)}
          style={styles.today}
        />
      }
    >
      {isShown && (
        <MonthView
          month={picked ?? thisMonth}
          onTurn={turn}
          onJump={setPicked}
        />
      )}
    </Screen>
  );
};

export default Calendar;

const styles = StyleSheet.create({
  today: { minHeight: TARGET, borderRadius: 10 },
});

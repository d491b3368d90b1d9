import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { firstDayOf, monthsOf, yearOf } from "../../rules/days";
import Dialog from "../dialogs/Dialog";
import YearStepper from "../forms/YearStepper";
import { useLocale } from "../providers/contexts";
import PillButton from "../ui/PillButton";

/** Lets the user pick any month, which it passes to `onClose`. */
const MonthDialog = ({ month: shown, onClose }) => {
  const { t, format } = useLocale();
  const [year, setYear] = useState(yearOf(shown));
  return (
    <Dialog title={t("calendar.jump")} onClose={onClose}>
      <YearStepper value={year} onChange={setYear} />
      <ScrollView contentContainerStyle={styles.months}>
        {monthsOf(year).map((month) => (
          <PillButton
            key={month}
            look={month === shown ? "primary" : "soft"}
            label={format.day(firstDayOf(month), "month")}
            onPress={() => onClose(month)}
            style={styles.month}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
};

export default MonthDialog;

const styles = StyleSheet.create({
  months: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  month: {
    flexBasis: "30%",
    flexGrow: 1,
    borderRadius: 10,
    paddingHorizontal: 4,
  },
});

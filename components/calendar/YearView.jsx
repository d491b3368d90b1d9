import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import {
  selectChosenGoal,
  selectYearTotals,
} from "../../redux/selectors/calendar";
import { selectEffort } from "../../redux/selectors/checkIns";
import { monthChosen, yearViewChosen } from "../../redux/slices/calendar";
import { addMonths, yearOf } from "../../rules/days";
import { dayState } from "../../rules/effort";
import { shadesOf } from "../../rules/markers";
import YearMap from "../charts/YearMap";
import YearStepper from "../forms/YearStepper";
import { useLocale, useTheme } from "../providers/contexts";
import Figure, { Figures } from "../ui/Figure";

/** The year that `month` is in. One goal alone is drawn as on its own page. */
const YearView = ({ month, markers, stars }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { t, format } = useLocale();
  const year = yearOf(month);
  const today = useSelector(selectToday);
  const chosen = useSelector(selectChosenGoal);
  const effort = useSelector((state) => chosen && selectEffort(state, chosen));
  const totals = useSelector((state) =>
    selectYearTotals(state, month.slice(0, 4)),
  );
  const isWhole = useSelector(
    (state) => !state.records.damaged.includes("checkIns"),
  );
  const color = chosen?.color ?? colors.accent;
  const figures = [
    [
      "year-check-ins",
      format.number(isWhole ? totals.checkIns : null),
      "day.checkIns",
    ],
    [
      "year-completed",
      t("common.outOf", { done: totals.completed, total: totals.goals }),
      "calendar.goalsCompleted",
    ],
    [
      "year-best-streak",
      isWhole ? t("common.days", { count: totals.bestStreak }) : "–",
      "goal.bestStreak",
    ],
  ];

  return (
    <View style={styles.year}>
      <View style={styles.stepper}>
        <YearStepper
          value={year}
          onChange={(to) =>
            dispatch(monthChosen(addMonths(month, 12 * (to - year))))
          }
        />
      </View>
      <Figures>
        {figures.map(([testID, value, label]) => (
          <Figure key={testID} {...{ testID, value, color }} label={t(label)} />
        ))}
      </Figures>
      <YearMap
        year={year}
        stateOf={
          effort ? (day) => dayState(effort, day) : shadesOf(markers, today)
        }
        stars={stars}
        checkIns={totals.checkIns}
        color={color}
        onOpenMonth={(opened) => {
          dispatch(monthChosen(opened));
          dispatch(yearViewChosen(false));
        }}
      />
    </View>
  );
};

export default YearView;

const styles = StyleSheet.create({
  year: { gap: 10, marginBottom: 6 },
  stepper: { marginHorizontal: -10, marginBottom: -8 },
});

import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import {
  selectChosenGoal,
  selectYearTotals,
} from "../../redux/selectors/calendar";
import { selectEffort } from "../../redux/selectors/checkIns";
import { turnMonth } from "../../redux/thunks/calendar";
import { dayState } from "../../rules/effort";
import { shadesOf } from "../../rules/yearMap";
import YearMap from "../charts/YearMap";
import YearStepper from "../forms/YearStepper";
import { useTheme } from "../providers/contexts";
import YearFigures from "./YearFigures";

/**
 * A year's figures and its map. When one goal is chosen, the map is the same as on that goal's
 * page.
 */
const YearView = ({ year, markers, stars, onOpenMonth }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const chosen = useSelector(selectChosenGoal);
  const effort = useSelector((state) => chosen && selectEffort(state, chosen));
  const totals = useSelector((state) => selectYearTotals(state, year));
  const color = chosen?.color ?? colors.accent;

  return (
    <View style={styles.year}>
      <View style={styles.stepper}>
        <YearStepper
          value={year}
          onChange={(next) => dispatch(turnMonth(12 * (next - year)))}
        />
      </View>
      <YearFigures year={year} totals={totals} chosen={chosen} color={color} />
      <YearMap
        year={year}
        stateOf={effort ? (day) => dayState(effort, day) : shadesOf(markers)}
        stars={stars}
        checkIns={totals.checkIns}
        color={color}
        onOpenMonth={onOpenMonth}
      />
    </View>
  );
};

export default YearView;

const styles = StyleSheet.create({
  year: { gap: 10, marginBottom: 6 },
  stepper: { marginHorizontal: -10, marginBottom: -8 },
});

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { selectAchievements } from "../../redux/selectors/basics";
import {
  dayFromNumber,
  dayNumbersOf,
  monthsOf,
  yearOf,
} from "../../rules/days";
import { dayState } from "../../rules/effort";
import { ownedBy } from "../../rules/goals";
import { isCompleted } from "../../rules/progress";
import YearMap from "../charts/YearMap";
import YearStepper from "../forms/YearStepper";
import { useEffort } from "../goals/useEffort";
import { useLocale } from "../providers/contexts";
import { layout } from "../ui/layout";
import SectionTitle from "../ui/SectionTitle";

/** One of the goal's years on a map. It opens on that of the finish, or else of the latest check-in. */
const GoalHistory = ({ goal }) => {
  const { t } = useLocale();
  const effort = useEffort(goal);
  const stars = useSelector(
    (state) => ownedBy(selectAchievements(state), goal.id),
    shallowEqual,
  );
  const [picked, setPicked] = useState(null);

  const end = dayFromNumber(effort.span.last);
  const years = [
    end,
    effort.firstDay ?? end,
    ...stars.map(({ date }) => date),
  ].map(yearOf);
  const [min, max] = [Math.min(...years), Math.max(...years)];
  const year =
    picked ?? yearOf(isCompleted(goal) ? end : (effort.lastDay ?? end));
  const checked = monthsOf(year)
    .flatMap(dayNumbersOf)
    .filter((day) => effort.days.has(day));

  return (
    <>
      <View style={styles.heading}>
        <SectionTitle style={layout.fill}>{t("history.title")}</SectionTitle>
        <YearStepper
          value={year}
          min={min}
          max={max}
          isSmall
          onChange={setPicked}
        />
      </View>
      <YearMap
        year={year}
        stateOf={(day) => dayState(effort, day)}
        stars={stars.filter(({ date }) => yearOf(date) === year)}
        checkIns={checked.length}
        color={goal.color}
      />
    </>
  );
};

export default GoalHistory;

const styles = StyleSheet.create({
  heading: {
    marginTop: 8,
    marginEnd: -12,
    flexDirection: "row",
    alignItems: "center",
  },
});

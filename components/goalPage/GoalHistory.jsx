import { Fragment, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { selectAchievements } from "../../redux/selectors/basics";
import { dayNumbersOf, monthsOf, yearOf } from "../../rules/days";
import { dayState } from "../../rules/effort";
import { ownedBy } from "../../rules/goals";
import { isCompleted } from "../../rules/progress";
import { historyYears } from "../../rules/story";
import YearMap from "../charts/YearMap";
import YearStepper from "../forms/YearStepper";
import { useEffort } from "../goals/useEffort";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import SectionTitle from "../ui/SectionTitle";
import { useFigures } from "./useFigures";

const Phrases = ({ figures }) => {
  const { t } = useLocale();
  if (!figures.length) return null;
  return (
    <Label kind="detail" tone="muted">
      {figures.map(({ testID, phrase }, index) => (
        <Fragment key={testID}>
          {index > 0 && t("counts.separator")}
          <Text testID={testID}>{phrase}</Text>
        </Fragment>
      ))}
    </Label>
  );
};

/** The figures that have no room at the top of the page. The day streak has a line of its own. */
const SmallPrint = ({ goal }) => {
  const { rest } = useFigures(goal);
  return (
    <View style={styles.smallPrint}>
      <Phrases figures={rest.filter(({ isDayStreak }) => !isDayStreak)} />
      <Phrases figures={rest.filter(({ isDayStreak }) => isDayStreak)} />
    </View>
  );
};

/** One of the goal's years on a map. */
const GoalHistory = ({ goal }) => {
  const { t } = useLocale();
  const effort = useEffort(goal);
  const achievements = useSelector(
    (state) => ownedBy(selectAchievements(state), goal.id),
    shallowEqual,
  );
  const [picked, setPicked] = useState(null);

  const { min, max, usual } = historyYears(goal, effort, achievements);
  const year = picked ?? usual;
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
      {!isCompleted(goal) && <SmallPrint goal={goal} />}
      <YearMap
        year={year}
        stateOf={(day) => dayState(effort, day)}
        achievements={achievements.filter(({ date }) => yearOf(date) === year)}
        checkIns={effort.checkIns === null ? null : checked.length}
        color={goal.color}
      />
    </>
  );
};

export default GoalHistory;

const styles = StyleSheet.create({
  smallPrint: { marginBottom: 8 },
  heading: {
    marginTop: 8,
    marginEnd: -12,
    flexDirection: "row",
    alignItems: "center",
  },
});

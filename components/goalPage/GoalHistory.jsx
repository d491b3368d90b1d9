import { Fragment, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSelector } from "react-redux";
import { selectGoalStars } from "../../redux/selectors/story";
import { dayNumbersOf, monthsOf, yearOf } from "../../rules/days";
import { dayState } from "../../rules/effort";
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

/** The figures that have no room at the top of the page. */
const SmallPrint = ({ goal }) => {
  const { t } = useLocale();
  const { rest } = useFigures(goal);
  return (
    <Label kind="detail" tone="muted" style={styles.smallPrint}>
      {rest.map(({ testID, phrase }, index) => (
        <Fragment key={testID}>
          {index > 0 && t("counts.separator")}
          <Text testID={testID}>{phrase}</Text>
        </Fragment>
      ))}
    </Label>
  );
};

/** One of the goal's years on a map. */
const GoalHistory = ({ goal }) => {
  const { t } = useLocale();
  const effort = useEffort(goal);
  const stars = useSelector((state) => selectGoalStars(state, goal));
  const [picked, setPicked] = useState(null);

  const { min, max, usual } = historyYears(goal, effort, stars);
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
        stars={stars.filter(({ date }) => yearOf(date) === year)}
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

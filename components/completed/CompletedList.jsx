import { useNavigation } from "@react-navigation/native";
import { FlatList } from "react-native";
import { useSelector } from "react-redux";
import {
  selectCompletedGoals,
  selectSubGoals,
} from "../../redux/selectors/goals";
import { selectMeasure } from "../../redux/selectors/progress";
import { finishOf } from "../../rules/achievements";
import { yearOf } from "../../rules/days";
import { countDone } from "../../rules/progress";
import GoalTile from "../goals/GoalTile";
import { useEffort, useLifetime } from "../goals/useEffort";
import { useGoalName } from "../goals/useGoalName";
import { useLocale } from "../providers/contexts";
import EmptyState from "../ui/EmptyState";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";

/** A row has only the figures that say something about its goal. */
const CompletedRow = ({ goal, date }) => {
  const navigation = useNavigation();
  const { t, say, listOf, format } = useLocale();
  const effort = useEffort(goal);
  const finished = useSelector((state) =>
    countDone(selectSubGoals(state, goal.id)),
  );
  const { bestStreak } = useLifetime(goal);
  const counted = useSelector(
    (state) => goal.count && selectMeasure(state, goal),
  );
  const name = useGoalName(goal);
  const early = date ? finishOf(goal, date).early : 0;
  const figures = [
    counted?.unit && format.amount(counted.total, counted.unit),
    finished > 0 && t("counts.subGoals", { count: finished }),
    effort.checkIns && t("counts.checkIns", { count: effort.checkIns }),
    (bestStreak ?? 0) > 2 && t(`inARow.${effort.unit}`, { count: bestStreak }),
    early > 0 && t("completion.early", { count: early }),
  ].filter(Boolean);

  return (
    <Row
      testID="completed-row"
      leading={<GoalTile goal={goal} />}
      title={name}
      detail={date && say("completion.on", { day: date })}
      trailing={<Icon name="star" size={20} tone="star" />}
      onPress={() => navigation.navigate("GoalDetail", { id: goal.id })}
    >
      {figures.length > 0 && <Label kind="detailBold">{listOf(figures)}</Label>}
    </Row>
  );
};

/** With no `year`, the list has all years, each under its heading. */
const CompletedList = ({ year }) => {
  const { t, format } = useLocale();
  const completed = useSelector((state) => selectCompletedGoals(state, year));
  const yearAt = (index) =>
    completed[index]?.date && yearOf(completed[index].date);
  return (
    <FlatList
      data={completed}
      keyExtractor={({ goal }) => goal.id}
      renderItem={({ item, index }) => (
        <>
          {!year && item.date && yearAt(index) !== yearAt(index - 1) && (
            <SectionTitle testID="completed-year">
              {format.digits(yearAt(index))}
            </SectionTitle>
          )}
          <CompletedRow {...item} />
        </>
      )}
      contentContainerStyle={layout.page}
      ListEmptyComponent={
        <EmptyState icon="star-outline" title={t("completion.empty")} />
      }
    />
  );
};

export default CompletedList;

import { FlatList } from "react-native";
import { useSelector } from "react-redux";
import DayCheckInRow from "../components/calendar/DayCheckInRow";
import StarRow from "../components/calendar/StarRow";
import DayEntry from "../components/diary/DayEntry";
import EventRow from "../components/goals/EventRow";
import { useDiary } from "../components/diary/useDiary";
import { useGoalName } from "../components/goals/useGoalName";
import { useLocale } from "../components/providers/contexts";
import Icon from "../components/ui/Icon";
import { layout } from "../components/ui/layout";
import Notice from "../components/ui/Notice";
import PillButton from "../components/ui/PillButton";
import Screen from "../components/ui/Screen";
import SectionTitle from "../components/ui/SectionTitle";
import { selectToday } from "../redux/selectors/basics";
import {
  selectChosenGoal,
  selectStars,
  selectSubGoalsFinishedOn,
} from "../redux/selectors/calendar";
import { selectCheckInRows } from "../redux/selectors/checkIns";
import { selectGoal } from "../redux/selectors/goals";
import { isCompletion } from "../rules/achievements";
import { dayProblem } from "../rules/checkIns";
import { entryOn } from "../rules/diary";

const FinishedSubGoal = ({ subGoal: { goalId, title }, onOpen }) => {
  const goal = useSelector((state) => selectGoal(state, goalId));
  const goalName = useGoalName(goal);
  return (
    <EventRow
      testID="finished-row"
      kind="subGoal"
      title={title}
      detail={goalName}
      onPress={() => onOpen(goalId)}
    />
  );
};

const DayDetail = ({ navigation, route }) => {
  const { date } = route.params;
  const { t, format, explain } = useLocale();
  const today = useSelector(selectToday);
  const rows = useSelector((state) => selectCheckInRows(state, date));
  const stars = useSelector((state) => selectStars(state, date));
  const finished = useSelector((state) =>
    selectSubGoalsFinishedOn(state, date),
  );
  const goalId = useSelector((state) => selectChosenGoal(state)?.id);
  const entry = entryOn(useDiary() ?? [], date);
  const problem = dayProblem(date, today);
  const openGoal = (id) => navigation.navigate("GoalDetail", { id });

  const actionOf = (achievement) =>
    isCompletion(achievement) && achievement.goalId
      ? {
          trailing: <Icon name="chevron-forward" size={18} tone="muted" />,
          onPress: () => openGoal(achievement.goalId),
        }
      : {
          trailing: <Icon name="create-outline" size={20} tone="muted" />,
          onPress: () =>
            navigation.navigate("AchievementForm", { id: achievement.id }),
        };

  return (
    <Screen
      title={format.day(date, "full")}
      footer={
        <>
          <PillButton
            testID="day-entry"
            label={t(entry ? "day.editEntry" : "day.addEntry")}
            onPress={() => navigation.navigate("DiaryEditor", { date })}
            style={layout.fill}
          />
          {date <= today && (
            <PillButton
              testID="mark-achievement"
              look="quiet"
              icon="star-outline"
              label={t("milestone.mark")}
              onPress={() =>
                navigation.navigate("AchievementForm", { date, goalId })
              }
              style={layout.aside}
            />
          )}
        </>
      }
    >
      <FlatList
        data={rows}
        keyExtractor={({ goal }) => goal.id}
        renderItem={({ item }) => <DayCheckInRow {...item} date={date} />}
        windowSize={5}
        contentContainerStyle={layout.page}
        ListHeaderComponent={
          <>
            {problem && <Notice testID="day-closed">{explain(problem)}</Notice>}
            {stars.length > 0 && (
              <SectionTitle>{t("stars.title")}</SectionTitle>
            )}
            {stars.map((star) => (
              <StarRow key={star.id} star={star} {...actionOf(star)} />
            ))}
            <SectionTitle>{t("day.checkIns")}</SectionTitle>
          </>
        }
        ListEmptyComponent={<Notice>{t("day.noGoals")}</Notice>}
        ListFooterComponent={
          <>
            {entry && <DayEntry entry={entry} />}
            {finished.length > 0 && (
              <SectionTitle>{t("subGoals.title")}</SectionTitle>
            )}
            {finished.map((subGoal) => (
              <FinishedSubGoal
                key={subGoal.id}
                subGoal={subGoal}
                onOpen={openGoal}
              />
            ))}
          </>
        }
      />
    </Screen>
  );
};

export default DayDetail;

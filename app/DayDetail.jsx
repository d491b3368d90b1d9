import { FlatList } from "react-native";
import { useSelector } from "react-redux";
import AchievementRow from "../components/calendar/AchievementRow";
import DayCheckInRow from "../components/calendar/DayCheckInRow";
import DayEntry from "../components/diary/DayEntry";
import { useDiary } from "../components/hooks/useDiary";
import { useLocale } from "../components/providers/contexts";
import Icon from "../components/ui/Icon";
import { layout } from "../components/ui/layout";
import Notice from "../components/ui/Notice";
import PillButton from "../components/ui/PillButton";
import Screen from "../components/ui/Screen";
import SectionTitle from "../components/ui/SectionTitle";
import { selectToday } from "../redux/selectors/basics";
import { selectAchievementsIn } from "../redux/selectors/calendar";
import { selectCheckInRows } from "../redux/selectors/checkIns";
import { isCompletion } from "../rules/achievements";
import { dayProblem } from "../rules/checkIns";
import { entryOn } from "../rules/diary";

const DayDetail = ({
  navigation,
  route: {
    params: { date },
  },
}) => {
  const { t, format, explain } = useLocale();
  const problem = dayProblem(date, useSelector(selectToday));
  const rows = useSelector((state) => selectCheckInRows(state, date));
  const achievements = useSelector((state) =>
    selectAchievementsIn(state, date),
  );
  const entry = entryOn(useDiary() ?? [], date);

  const actionOf = (achievement) => {
    const { id, goalId } = achievement;
    if (!isCompletion(achievement)) {
      return {
        trailing: <Icon name="create-outline" size={20} tone="muted" />,
        onPress: () => navigation.navigate("AchievementForm", { id }),
      };
    }
    return (
      goalId && {
        trailing: <Icon name="chevron-forward" size={18} tone="muted" />,
        onPress: () => navigation.navigate("GoalDetail", { id: goalId }),
      }
    );
  };

  return (
    <Screen
      title={format.day(date, "full")}
      footer={
        <PillButton
          testID="day-entry"
          icon="pencil"
          label={t(entry ? "day.editEntry" : "day.addEntry")}
          onPress={() => navigation.navigate("DiaryEditor", { date })}
          style={layout.fill}
        />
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
            {achievements.length > 0 && (
              <SectionTitle>{t("day.achievements")}</SectionTitle>
            )}
            {achievements.map((achievement) => (
              <AchievementRow
                key={achievement.id}
                achievement={achievement}
                {...actionOf(achievement)}
              />
            ))}
            <SectionTitle>{t("day.checkIns")}</SectionTitle>
          </>
        }
        ListEmptyComponent={<Notice>{t("day.noGoals")}</Notice>}
        ListFooterComponent={entry && <DayEntry entry={entry} />}
      />
    </Screen>
  );
};

export default DayDetail;

import { useNavigation } from "@react-navigation/native";
import { memo, use } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import {
  selectCurrentStreak,
  selectIsChecked,
} from "../../redux/selectors/checkIns";
import { selectPercent } from "../../redux/selectors/goals";

import { isOverdue } from "../../rules/progress";
import ProgressBar from "../charts/ProgressBar";
import { useLocale } from "../providers/contexts";
import CheckCircle from "../ui/CheckCircle";

import Icon from "../ui/Icon";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import Row from "../ui/Row";
import { DragHandle, SortContext } from "../ui/SortableList";
import { useCheckIn } from "./useCheckIn";
import GoalTile from "./GoalTile";
import { streakText } from "./streakText";

const GoalCard = ({ goal }) => {
  const navigation = useNavigation();
  const toggle = useCheckIn(goal);
  const { t, format } = useLocale();
  const { drag } = use(SortContext);
  const today = useSelector(selectToday);
  const percent = useSelector((state) => selectPercent(state, goal));
  const streak = useSelector((state) => selectCurrentStreak(state, goal.id));
  const isChecked = useSelector((state) => selectIsChecked(state, goal.id));

  const isLate = isOverdue(goal, today);
  const date = goal.targetDate && format.nearDay(goal.targetDate, today);

  return (
    <View testID="goal-card">
      <Row
        leading={<GoalTile goal={goal} />}
        title={goal.title}
        onPress={() => navigation.navigate("GoalDetail", { id: goal.id })}
        onLongPress={drag}
        controls={
          <>
            <CheckCircle
              testID="goal-check"
              checked={isChecked}
              label={t("checkIn.named", { title: goal.title })}
              onPress={() => toggle()}
              style={styles.check}
            />
            <DragHandle title={goal.title} />
          </>
        }
      >
        <View style={styles.progress}>
          <View style={layout.fill}>
            <ProgressBar percent={percent} color={goal.color} />
          </View>
          <Label
            testID="goal-percent"
            kind="detail"
            tone="muted"
            style={styles.percent}
          >
            {format.percent(percent)}
          </Label>
        </View>
        <View style={styles.facts}>
          <View style={styles.streak}>
            <Icon
              aria-hidden={false}
              role="img"
              aria-label={t("goal.currentStreak")}
              name={streak ? "flame" : "flame-outline"}
              size={14}
              tone={streak ? "flame" : "muted"}
            />
            <Label testID="goal-streak" kind="detail" tone="muted">
              {streakText(t, streak)}
            </Label>
          </View>
          {date && (
            <Label
              kind={isLate ? "alert" : "detail"}
              tone={isLate ? "error" : "muted"}
              style={styles.date}
            >
              {isLate ? t("goals.overdueSince", { date }) : date}
            </Label>
          )}
        </View>
      </Row>
    </View>
  );
};

export default memo(GoalCard);

const styles = StyleSheet.create({
  check: { marginStart: 8 },
  progress: { flexDirection: "row", alignItems: "center", gap: 8 },
  percent: { minWidth: 34 },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 14,
  },
  streak: { flexDirection: "row", alignItems: "center", gap: 3 },
  date: { flexShrink: 1 },
});

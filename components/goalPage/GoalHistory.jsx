import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import {
  selectCheckedDays,
  selectHistory,
} from "../../redux/selectors/checkIns";
import { selectCompletionDay } from "../../redux/selectors/goals";
import { historySummary } from "../../rules/streaks";
import HeatMap from "../charts/HeatMap";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import LinkRow from "../ui/LinkRow";
import SectionTitle from "../ui/SectionTitle";
import CheckInRow from "./CheckInRow";

const LATEST = 3;

const GoalHistory = ({ goal }) => {
  const navigation = useNavigation();
  const { t, format, listOf } = useLocale();
  const days = useSelector((state) => selectCheckedDays(state, goal.id));
  const history = useSelector((state) => selectHistory(state, goal.id));
  const lastDay = useSelector(
    (state) => selectCompletionDay(state, goal.id) ?? state.today,
  );
  const { firstDay, total, keptPercent } = historySummary(days, lastDay);

  return (
    <View>
      <SectionTitle>{t("history.title")}</SectionTitle>
      <Label
        testID="history-summary"
        kind="detail"
        tone="muted"
        style={styles.summary}
      >
        {total
          ? listOf([
              t("counts.checkIns", { count: total }),
              t("history.kept", { percent: format.percent(keptPercent) }),
            ])
          : t("history.empty")}
      </Label>
      <HeatMap
        days={days}
        firstDay={firstDay}
        lastDay={lastDay}
        color={goal.color}
      />
      {history.slice(0, LATEST).map((checkIn) => (
        <CheckInRow key={checkIn.id} goal={goal} checkIn={checkIn} />
      ))}
      {total > LATEST && (
        <LinkRow
          icon="list-outline"
          title={t("history.all")}
          onPress={() => navigation.navigate("CheckInHistory", { id: goal.id })}
        />
      )}
    </View>
  );
};

export default memo(GoalHistory);

const styles = StyleSheet.create({ summary: { marginBottom: 10 } });

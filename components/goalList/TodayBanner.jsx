import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { TARGET } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import { selectDueToday } from "../../redux/selectors/checkIns";
import { selectTodaysGoals } from "../../redux/selectors/goals";
import { addDays } from "../../rules/days";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

const messageOf = ({ done, total }) => {
  if (total === 0) return "goals.restDay";
  return done === total ? "goals.allDone" : "goals.banner";
};

/** The pill fills as the day's goals are checked, and turns solid once none is left. */
const Pill = ({ today }) => {
  const colors = useTheme();
  const { t, format } = useLocale();
  const due = useSelector(selectDueToday, shallowEqual);
  const weekday = format.day(today, "weekday");
  const isDone = due.done === due.total;
  const fill = isDone
    ? { width: "100%", backgroundColor: colors.primary }
    : {
        width: `${(100 * (due.done ?? 0)) / (due.total || 1)}%`,
        backgroundColor: colors.banner,
      };
  return (
    <View
      testID={isDone ? "all-done" : undefined}
      style={[styles.pill, { backgroundColor: colors.tint }]}
    >
      <View style={[styles.fill, fill]} />
      <Label
        testID="today-banner"
        kind="strong"
        tone={isDone ? "onPrimary" : "text"}
        centered
        style={styles.text}
      >
        {t(messageOf(due), { ...due, weekday })}
      </Label>
    </View>
  );
};

const TodayBanner = () => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useSelector(selectToday);
  const hasGoals = useSelector((state) => selectTodaysGoals(state).length > 0);
  if (!hasGoals) return null;

  return (
    <View style={styles.banner}>
      <Pill today={today} />
      <Tap
        testID="yesterday"
        onPress={() =>
          navigation.navigate("DayDetail", { date: addDays(today, -1) })
        }
        style={styles.yesterday}
      >
        <Label kind="strong" tone="primary" maxFontSizeMultiplier={1.4}>
          {t("goals.yesterday")}
        </Label>
      </Tap>
    </View>
  );
};

export default TodayBanner;

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", marginBottom: 8 },
  pill: {
    flex: 1,
    minHeight: TARGET,
    borderRadius: TARGET / 2,
    justifyContent: "center",
    overflow: "hidden",
  },
  fill: { position: "absolute", start: 0, top: 0, bottom: 0 },
  // Two lines fit the pill's minimum height, so a longer wording does not move the list.
  text: { marginHorizontal: 12, marginVertical: 1, fontSize: 14 },
  yesterday: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingStart: 12,
    justifyContent: "center",
  },
});

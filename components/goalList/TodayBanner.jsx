import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { TARGET } from "../../constants/theme";
import { selectDueToday } from "../../redux/selectors/checkIns";
import { selectRunningGoals } from "../../redux/selectors/goals";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";

/** It fills as the day's goals are checked, and turns solid with the last. */
const TodayBanner = () => {
  const colors = useTheme();
  const { t } = useLocale();
  const hasGoals = useSelector((state) => selectRunningGoals(state).length > 0);
  const { done, total } = useSelector(
    (state) => selectDueToday(state),
    shallowEqual,
  );
  if (!hasGoals) return null;

  const isDone = done === total;
  const fill = isDone
    ? { width: "100%", backgroundColor: colors.primary }
    : { width: `${(100 * done) / total}%`, backgroundColor: colors.banner };
  return (
    <View style={[styles.banner, { backgroundColor: colors.tint }]}>
      <View style={[styles.fill, fill]} />
      {isDone && (
        <Icon
          testID="all-done"
          name="checkmark-circle"
          size={20}
          tone="onPrimary"
          style={styles.mark}
        />
      )}
      <Label
        testID="today-banner"
        kind="strong"
        tone={isDone ? "onPrimary" : "text"}
        centered
        style={styles.text}
      >
        {total ? t("goals.banner", { done, total }) : t("goals.restDay")}
      </Label>
    </View>
  );
};

export default TodayBanner;

const styles = StyleSheet.create({
  banner: {
    minHeight: TARGET,
    borderRadius: TARGET / 2,
    marginBottom: 8,
    justifyContent: "center",
    overflow: "hidden",
  },
  fill: { position: "absolute", start: 0, top: 0, bottom: 0 },
  mark: { position: "absolute", start: 12 },
  text: { marginHorizontal: 34, marginVertical: 6 },
});

import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectCheckedTodayCount } from "../../redux/selectors/checkIns";
import { selectActiveGoals } from "../../redux/selectors/goals";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";

const TodayBanner = () => {
  const colors = useTheme();
  const { t } = useLocale();
  const done = useSelector(selectCheckedTodayCount);
  const total = useSelector((state) => selectActiveGoals(state).length);
  return (
    total > 0 && (
      <View style={[styles.banner, { backgroundColor: colors.banner }]}>
        <Label testID="today-banner" kind="strong" centered>
          {t("goals.banner", { done, total })}
        </Label>
      </View>
    )
  );
};

export default TodayBanner;

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    borderRadius: 100,
    paddingHorizontal: 16,
    paddingVertical: 6,
    marginBottom: 12,
    justifyContent: "center",
  },
});

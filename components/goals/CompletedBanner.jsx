import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectCompletionDay } from "../../redux/selectors/goals";
import { reopenGoal } from "../../redux/thunks/achievements";
import StarTile from "../calendar/StarTile";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";

/** Reopen stands at the top, far from "Mark complete", where a second tap cannot land on it. */
const CompletedBanner = ({ goalId }) => {
  const reopen = useAction(reopenGoal);
  const { t, format } = useLocale();
  const date = useSelector((state) => selectCompletionDay(state, goalId));
  return (
    <View style={styles.banner}>
      <StarTile />
      <Label kind="strong" style={styles.date}>
        {date
          ? t("completion.on", { date: format.day(date, "medium") })
          : t("completion.star")}
      </Label>
      <PillButton
        testID="reopen"
        look="soft"
        label={t("completion.reopen")}
        onPress={() => reopen({ id: goalId })}
      />
    </View>
  );
};

export default CompletedBanner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 12,
    marginBottom: 14,
  },
  date: { flex: 1, minWidth: 100 },
});

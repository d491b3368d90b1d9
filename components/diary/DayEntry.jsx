import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import { selectGoal } from "../../redux/selectors/goals";
import { useGoalNames } from "../goals/useGoalName";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import Notice from "../ui/Notice";
import SectionTitle from "../ui/SectionTitle";
import MoodTile from "./MoodTile";

const DayEntry = ({ entry }) => {
  const { t, listOf } = useLocale();
  const nameOf = useGoalNames();
  const linked = useSelector(
    (state) => entry.goalIds.flatMap((id) => selectGoal(state, id) ?? []),
    shallowEqual,
  );
  return (
    <View>
      <SectionTitle>{t("diary.entry")}</SectionTitle>
      <View style={styles.entry}>
        <MoodTile mood={entry.mood} />
        <View style={layout.fill}>
          <Label testID="day-text" selectable>
            {entry.text}
          </Label>
          {linked.length > 0 && (
            <Notice icon="link-outline">{listOf(linked.map(nameOf))}</Notice>
          )}
        </View>
      </View>
    </View>
  );
};

export default DayEntry;

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: 12, paddingVertical: 10 },
});

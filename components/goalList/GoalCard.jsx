import { useNavigation } from "@react-navigation/native";
import { use } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { selectPercent } from "../../redux/selectors/progress";
import ProgressBar from "../charts/ProgressBar";
import GoalTile from "../goals/GoalTile";
import { useCheckIn } from "../goals/useCheckIn";
import { useEffort } from "../goals/useEffort";
import { useGoalName } from "../goals/useGoalName";
import { useLocale, useTheme } from "../providers/contexts";
import CheckCircle from "../ui/CheckCircle";
import Label from "../ui/Label";
import { DragHandle, SortContext } from "../ui/SortableList";
import Tap from "../ui/Tap";
import CardFacts from "./CardFacts";
import Rescue from "./Rescue";

/** On a narrower screen a card has no icon, so that its facts keep to two lines. */
const WIDTH_FOR_ICON = 360;

/** A card's height never depends on today's check, so that no card moves under the finger. */
const GoalCard = ({ goal }) => {
  const navigation = useNavigation();
  const colors = useTheme();
  const { t, format } = useLocale();
  const { drag } = use(SortContext);
  const { width } = useWindowDimensions();
  const effort = useEffort(goal);
  const percent = useSelector((state) => selectPercent(state, goal));
  const title = useGoalName(goal);
  const { toggle } = useCheckIn(goal);
  const { id, color } = goal;
  const isResting = !effort.isDue && !effort.isChecked;

  return (
    <View
      testID="goal-card"
      style={[styles.card, { borderColor: colors.hairline }]}
    >
      <View style={styles.line}>
        <Tap
          onPress={() => navigation.navigate("GoalDetail", { id })}
          onLongPress={drag}
          style={styles.body}
        >
          {width >= WIDTH_FOR_ICON && <GoalTile goal={goal} />}
          <View style={styles.texts}>
            <View style={styles.heading}>
              <Label kind="title" numberOfLines={2} style={styles.title}>
                {title}
              </Label>
              <Label
                testID="goal-percent"
                kind={percent ? "factBold" : "fact"}
                tone={percent ? "text" : "muted"}
              >
                {format.percent(percent)}
              </Label>
            </View>
            <CardFacts goal={goal} effort={effort} />
          </View>
        </Tap>
        <CheckCircle
          testID="goal-check"
          checked={effort.isChecked}
          isDashed={isResting}
          color={color}
          label={t(isResting ? "checkIn.notDueNamed" : "checkIn.named", {
            title,
          })}
          onPress={() => toggle()}
          style={styles.check}
        />
        <DragHandle title={title} />
      </View>
      <Rescue goal={goal} effort={effort} toggle={toggle} />
      {Boolean(percent) && (
        <ProgressBar
          percent={percent}
          color={color}
          height={4}
          style={styles.bar}
        />
      )}
    </View>
  );
};

export default GoalCard;

const styles = StyleSheet.create({
  card: { borderBottomWidth: 1 },
  line: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 13,
  },
  texts: { flex: 1, gap: 5 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  // The title leaves room for a longer percent, so that a check does not make it wrap.
  title: { flex: 1, maxWidth: "80%" },
  bar: { position: "absolute", start: 0, end: 0, bottom: -1 },
  check: { marginStart: 8 },
});

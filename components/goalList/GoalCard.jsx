import { useNavigation } from "@react-navigation/native";
import { use } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme, useLocale } from "../providers/contexts";
import GoalTile from "../goals/GoalTile";
import { useCheckIn } from "../goals/useCheckIn";
import { useEffort } from "../goals/useEffort";
import CheckCircle from "../ui/CheckCircle";
import Label from "../ui/Label";
import { DragHandle, SortContext } from "../ui/SortableList";
import Tap from "../ui/Tap";
import CardEffort from "./CardEffort";
import CardProgress from "./CardProgress";
import Rescue from "./Rescue";

/** Its height never depends on today's check, so that no card moves under the finger. */
const GoalCard = ({ goal }) => {
  const navigation = useNavigation();
  const colors = useTheme();
  const { t } = useLocale();
  const { drag } = use(SortContext);
  const effort = useEffort(goal);
  const toggle = useCheckIn(goal);
  const { id, title, color } = goal;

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
          <GoalTile goal={goal} />
          <View style={styles.texts}>
            <Label kind="title" numberOfLines={2}>
              {title}
            </Label>
            <CardEffort effort={effort} color={color} />
            <CardProgress goal={goal} />
          </View>
        </Tap>
        <CheckCircle
          testID="goal-check"
          checked={effort.isChecked}
          color={color}
          label={t("checkIn.named", { title })}
          onPress={() => toggle()}
          style={styles.check}
        />
        <DragHandle title={title} />
      </View>
      <Rescue goal={goal} makes={effort.rescue} />
    </View>
  );
};

export default GoalCard;

const styles = StyleSheet.create({
  card: { borderBottomWidth: 1 },
  line: { flexDirection: "row", alignItems: "center" },
  body: { flex: 1, flexDirection: "row", gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 5 },
  check: { marginStart: 8 },
});

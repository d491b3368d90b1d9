import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { TARGET, washOf } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import { toggleCheckIn } from "../../redux/thunks/checkIns";
import { addDays } from "../../rules/days";
import { useSubmit } from "../hooks/useAction";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

const Offer = ({ goal, makes, today, onTaken }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const mend = useSubmit(
    () => toggleCheckIn({ goalId: goal.id, date: addDays(today, -1) }),
    { about: goal.title },
  );
  return (
    <Tap
      testID="goal-rescue"
      onPress={() => (onTaken(today), mend())}
      style={[styles.chip, { backgroundColor: washOf(goal.color, colors) }]}
    >
      <Icon name="arrow-undo-outline" size={16} />
      <Label kind="detailBold" style={styles.text}>
        {t("rescue.offer", { count: makes })}
      </Label>
    </Tap>
  );
};

/** "Did it yesterday?", where that `makes` a streak. Once taken it keeps its room, so the cards below stay put. */
const Rescue = ({ goal, makes }) => {
  const { t } = useLocale();
  const today = useSelector(selectToday);
  const [takenOn, setTakenOn] = useState(null);
  const [height, setHeight] = useState(0);
  if (!makes && takenOn !== today) return null;

  return (
    <View
      style={[styles.place, { minHeight: height }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {makes ? (
        <Offer goal={goal} makes={makes} today={today} onTaken={setTakenOn} />
      ) : (
        <View style={styles.chip}>
          <Icon name="checkmark" size={16} tone="primary" />
          <Label kind="detail" tone="muted" style={styles.text}>
            {t("rescue.done")}
          </Label>
        </View>
      )}
    </View>
  );
};

export default Rescue;

const styles = StyleSheet.create({
  place: {
    marginStart: 52,
    marginTop: -4,
    marginBottom: 12,
    alignItems: "flex-start",
  },
  chip: {
    minHeight: TARGET,
    maxWidth: "100%",
    borderRadius: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  text: { flexShrink: 1 },
});

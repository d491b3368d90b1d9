import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TARGET, washOf } from "../../constants/theme";
import { dayFromNumber } from "../../rules/days";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

const Offer = ({ goal, effort, onTake }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const [height, setHeight] = useState(0);

  return (
    <View
      style={[styles.place, { minHeight: height }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {effort.rescue > 0 ? (
        <Tap
          testID="goal-rescue"
          isOnce
          onPress={onTake}
          style={[styles.chip, { backgroundColor: washOf(goal.color, colors) }]}
        >
          <Icon name="arrow-undo-outline" size={16} />
          <Label kind="detailBold" style={styles.text}>
            {t("rescue.offer", { count: effort.rescue })}
          </Label>
        </Tap>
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

/** "Did it yesterday?". Once taken, the offer keeps its room while yesterday stays checked, so the cards below stay put. */
const Rescue = ({ goal, effort, toggle }) => {
  const [takenOn, setTakenOn] = useState(null);
  const { days, end: today, rescue } = effort;
  const isRescued = takenOn === today && days.has(today - 1);
  const take = () => {
    setTakenOn(today);
    toggle(dayFromNumber(today - 1), { isRescue: true });
  };
  if (!rescue && !isRescued) return null;
  return <Offer goal={goal} effort={effort} onTake={take} />;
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

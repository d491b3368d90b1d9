import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import { streakText } from "./streakText";

const StreakBox = ({ label, selectStreak, goalId, testID }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const streak = useSelector((state) => selectStreak(state, goalId));
  return (
    <View accessible style={[styles.box, { backgroundColor: colors.tint }]}>
      <Label kind="detail" tone="muted">
        {label}
      </Label>
      <Label testID={testID} kind="heading">
        {streakText(t, streak)}
      </Label>
    </View>
  );
};

export default memo(StreakBox);

const styles = StyleSheet.create({
  box: { borderRadius: 10, paddingHorizontal: 12, paddingVertical: 9 },
});

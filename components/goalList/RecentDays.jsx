import { StyleSheet, View } from "react-native";
import { dayState } from "../../rules/effort";
import { useTheme } from "../providers/contexts";

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];

/** The palette's colour for each state but "kept", which takes the goal's colour. */
const TONES = {
  missed: "track",
  paused: "outline",
  rest: "outline",
  blank: "outline",
};

/** A card's last seven days. They are plain views, which cost a phone far less at start-up than SVG does. */
const RecentDays = ({ effort, color }) => {
  const colors = useTheme();
  return (
    <View style={styles.days}>
      {DAYS_AGO.map((ago) => {
        const state = dayState(effort, effort.end - ago);
        const backgroundColor = state === "kept" ? color : colors[TONES[state]];
        return (
          <View
            key={ago}
            testID={`recent-${state}`}
            style={[styles[state], { backgroundColor }]}
          />
        );
      })}
    </View>
  );
};

export default RecentDays;

const dot = { width: 2, height: 2, marginHorizontal: 2, borderRadius: 1 };

// Each state has its own shape, so that none is told by colour alone.
const styles = StyleSheet.create({
  days: {
    height: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
  kept: { width: 6, height: 14, borderRadius: 2 },
  missed: { width: 6, height: 10, borderRadius: 2 },
  paused: { width: 8, height: 2, marginHorizontal: -1 },
  rest: dot,
  blank: dot,
});

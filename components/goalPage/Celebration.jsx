import { useEffect, useState } from "react";
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import ConfettiCannon from "react-native-confetti-cannon";
import { GOAL_COLORS } from "../../constants/choices";
import { PALETTES } from "../../constants/theme";
import { CELEBRATION_MS } from "./useCelebration";

const BURST_MS = 350;
const COLORS = [...Object.values(GOAL_COLORS), PALETTES.dark.star];

/** Confetti over the goal's page. It takes no taps, and none falls under reduce-motion. */
const Celebration = () => {
  const { width } = useWindowDimensions();
  const [isFalling, setIsFalling] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      setIsFalling(!isReduced),
    );
  }, []);

  return (
    isFalling && (
      <View
        testID="celebration"
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.sky]}
      >
        <ConfettiCannon
          count={70}
          colors={COLORS}
          origin={{ x: width / 2, y: -20 }}
          explosionSpeed={BURST_MS}
          fallSpeed={CELEBRATION_MS - BURST_MS}
          fadeOut
        />
      </View>
    )
  );
};

export default Celebration;

const styles = StyleSheet.create({
  // The cannon measures from the left, which a phone's mirrored layout would swap.
  sky: {
    pointerEvents: "none",
    overflow: "hidden",
    ...Platform.select({ native: { direction: "ltr" } }),
  },
});

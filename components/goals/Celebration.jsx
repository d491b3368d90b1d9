import { useEffect, useState } from "react";
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import ConfettiCannon from "react-native-confetti-cannon";
import { useSelector } from "react-redux";
import { GOAL_COLORS } from "../../constants/choices";
import { PALETTES } from "../../constants/theme";

const COLORS = [...Object.values(GOAL_COLORS), PALETTES.dark.star];

/** Confetti over the whole app after each completion. It takes no taps, and none falls under reduce-motion. */
const Celebration = () => {
  const { width } = useWindowDimensions();
  const celebrations = useSelector((state) => state.feedback.celebrations);
  const [playing, setPlaying] = useState(0);

  useEffect(() => {
    if (celebrations)
      AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
        setPlaying(isReduced ? 0 : celebrations),
      );
  }, [celebrations]);

  return (
    playing > 0 && (
      <View
        testID="celebration"
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.sky]}
      >
        <ConfettiCannon
          key={playing}
          count={70}
          colors={COLORS}
          origin={{ x: width / 2, y: -20 }}
          fallSpeed={2200}
          fadeOut
          onAnimationEnd={() => setPlaying(0)}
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

import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";

const SIZE = 136;
const THICKNESS = 20;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - THICKNESS / 2;
const LENGTH = 2 * Math.PI * RADIUS;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A full circle from the top, clockwise or against it. */
const circleFromTop = (isClockwise) => {
  const half = `a ${RADIUS} ${RADIUS} 0 0 ${Number(isClockwise)} 0`;
  return `M ${CENTRE} ${CENTRE - RADIUS} ${half} ${2 * RADIUS} ${half} ${-2 * RADIUS}`;
};

const ProgressRing = ({ percent, color, caption }) => {
  const colors = useTheme();
  const { t, format, rtl } = useLocale();
  const drawn = useSharedValue(percent);
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - drawn.get() / 100),
  }));

  // withTiming jumps straight to the end under the system's reduce-motion setting.
  useEffect(() => {
    drawn.set(withTiming(percent, { duration: 450 }));
  }, [drawn, percent]);

  const stroke = { strokeWidth: THICKNESS, fill: "none" };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("goal.progress")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={CENTRE}
          cy={CENTRE}
          r={RADIUS}
          stroke={color}
          strokeOpacity={colors.scheme === "dark" ? 0.22 : 0.15}
          {...stroke}
        />
        <AnimatedPath
          d={circleFromTop(!rtl)}
          stroke={color}
          strokeDasharray={[LENGTH, LENGTH]}
          animatedProps={arc}
          {...stroke}
        />
      </Svg>
      <Label
        testID="ring-percent"
        kind="figure"
        centered
        maxFontSizeMultiplier={1.1}
      >
        {format.percent(percent)}
      </Label>
      {caption && (
        <Label
          kind="tiny"
          tone="muted"
          centered
          maxFontSizeMultiplier={1.2}
          style={styles.caption}
        >
          {caption}
        </Label>
      )}
    </View>
  );
};

export default ProgressRing;

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  caption: { maxWidth: SIZE - 2 * THICKNESS - 16 },
});

import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";

const SIZES = {
  large: { size: 136, thickness: 16, kind: "figure" },
  small: { size: 46, thickness: 4, kind: "tiny" },
};

/**
 * A ring that fills clockwise, or anticlockwise in a right-to-left language. `above` and `caption`
 * stand inside a large ring. A null `percent` is unknown.
 */
const ProgressRing = ({ percent, color, isSmall, above, caption }) => {
  const colors = useTheme();
  const { t, format, rtl } = useLocale();
  const { size, thickness, kind } = SIZES[isSmall ? "small" : "large"];
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const half = `a${radius} ${radius} 0 0 ${rtl ? 0 : 1} 0`;
  const circle = {
    d: `M${size / 2} ${thickness / 2}${half} ${2 * radius}${half} ${-2 * radius}`,
    stroke: color,
    strokeWidth: thickness,
    fill: "none",
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("goal.progress")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? undefined}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          {...circle}
          strokeOpacity={colors.scheme === "dark" ? 0.22 : 0.15}
        />
        {percent !== null && percent > 0 && (
          <Path
            {...circle}
            strokeDasharray={[(length * percent) / 100, length]}
          />
        )}
      </Svg>
      {above}
      <Label
        testID="ring-percent"
        kind={kind}
        centered
        maxFontSizeMultiplier={1.1}
      >
        {format.percent(percent)}
      </Label>
      {caption && (
        <Label
          kind="detail"
          tone="muted"
          centered
          maxFontSizeMultiplier={1.1}
          style={{ maxWidth: size - 2 * thickness - 12 }}
        >
          {caption}
        </Label>
      )}
    </View>
  );
};

export default ProgressRing;

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});

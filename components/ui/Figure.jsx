import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { washOf } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Label from "./Label";

/** Figures side by side, which wrap when text is large. */
export const Figures = ({ style, ...rest }) => (
  <View style={[styles.figures, style]} {...rest} />
);

/**
 * A number on a wash of `color`, and what it counts. A figure that `isWide` has a line to itself.
 */
const Figure = ({ value, label, color, isWide, testID }) => {
  const colors = useTheme();
  const { fontScale } = useWindowDimensions();
  const look = {
    backgroundColor: washOf(color, colors),
    flexBasis: isWide ? "100%" : 88 * fontScale,
  };
  return (
    <View accessible style={[styles.figure, look]}>
      <Label testID={testID} kind="heading" style={styles.value}>
        {value}
      </Label>
      <Label kind="detail" tone="muted">
        {label}
      </Label>
    </View>
  );
};

export default Figure;

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  figure: {
    flexGrow: 1,
    // A browser enlarges text without changing `fontScale`.
    ...Platform.select({ web: { minWidth: "min-content" } }),
    borderRadius: 10,
    paddingHorizontal: 9,
    paddingVertical: 9,
  },
  value: { fontSize: 19 },
});

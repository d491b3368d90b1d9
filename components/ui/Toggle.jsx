import { StyleSheet, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Label from "./Label";
import Tap from "./Tap";

const RADIUS = 8;

/** Options ({ value, label, testID }) side by side in one outline. The selected one is shaded and bold. */
const Toggle = ({ options, value, onChange, style }) => {
  const colors = useTheme();
  return (
    <View role="tablist" style={[styles.toggle, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Tap
            key={option.testID}
            role="tab"
            aria-selected={isSelected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.option,
                index === 0 && styles.first,
                index === options.length - 1 && styles.last,
                { borderColor: colors.track },
                isSelected && { backgroundColor: colors.hairline },
              ]}
            >
              <Label
                kind={isSelected ? "strong" : "body"}
                tone={isSelected ? "text" : "muted"}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
                centered
              >
                {option.label}
              </Label>
            </View>
          </Tap>
        );
      })}
    </View>
  );
};

export default Toggle;

const styles = StyleSheet.create({
  toggle: { flexDirection: "row" },
  // The area that takes a tap is taller than the outline.
  target: { flex: 1, minHeight: TARGET, paddingVertical: 4 },
  option: {
    flexGrow: 1,
    padding: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    justifyContent: "center",
  },
  first: {
    borderStartWidth: 1,
    borderTopStartRadius: RADIUS,
    borderBottomStartRadius: RADIUS,
  },
  last: {
    borderEndWidth: 1,
    borderTopEndRadius: RADIUS,
    borderBottomEndRadius: RADIUS,
  },
  label: { fontSize: 14 },
});

import { StyleSheet, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Label from "./Label";
import Tap from "./Tap";

const Toggle = ({ options, value, onChange, style }) => {
  const colors = useTheme();
  return (
    <View role="tablist" style={[styles.toggle, style]}>
      {options.map(({ label, testID, ...option }) => {
        const isSelected = option.value === value;
        return (
          <Tap
            key={testID}
            role="tab"
            aria-selected={isSelected}
            testID={testID}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { backgroundColor: isSelected ? colors.tint : colors.ground },
            ]}
          >
            <Label
              kind={isSelected ? "strong" : "body"}
              tone={isSelected ? "primary" : "muted"}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
              centered
            >
              {label}
            </Label>
          </Tap>
        );
      })}
    </View>
  );
};

export default Toggle;

const styles = StyleSheet.create({
  label: { fontSize: 15 },
  toggle: { flexDirection: "row", gap: 8 },
  option: {
    flex: 1,
    minHeight: TARGET,
    borderRadius: 6,
    padding: 6,
    justifyContent: "center",
  },
});

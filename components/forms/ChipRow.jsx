import { StyleSheet, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

/**
 * A row of choices ({ value, label, spoken, testID }). `value` is a list where several can be
 * chosen. Tapping the chosen chip clears it, unless the choice `isRequired`. A row that `isSpread`
 * fills its width, and marks a choice with bold text instead of a tick.
 */
const ChipRow = ({ label, options, value, onChange, isRequired, isSpread }) => {
  const colors = useTheme();
  const isList = Array.isArray(value);
  const chosen = isList ? value : [value];

  const toggle = (option) => {
    if (!chosen.includes(option))
      onChange(isList ? [...value, option] : option);
    else if (isList) onChange(value.filter((other) => other !== option));
    else if (!isRequired) onChange(null);
  };

  return (
    <View
      role={isList ? "group" : "radiogroup"}
      aria-label={label}
      style={[styles.row, isSpread && styles.spreadRow]}
    >
      {options.map((option) => {
        const isChosen = chosen.includes(option.value);
        const tone = isChosen ? "onPrimary" : "text";
        return (
          <Tap
            key={option.value}
            testID={option.testID}
            role={isList ? "checkbox" : "radio"}
            aria-checked={isChosen}
            aria-label={option.spoken ?? option.label}
            onPress={() => toggle(option.value)}
            style={[
              styles.chip,
              isSpread && styles.spreadChip,
              { backgroundColor: isChosen ? colors.primary : colors.tint },
            ]}
          >
            {isChosen && !isSpread && (
              <Icon name="checkmark" size={16} tone={tone} />
            )}
            <Label
              tone={tone}
              numberOfLines={1}
              style={[
                styles.label,
                isSpread && styles.spreadLabel,
                isChosen && styles.chosenLabel,
              ]}
            >
              {option.label}
            </Label>
          </Tap>
        );
      })}
    </View>
  );
};

export default ChipRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  spreadRow: { gap: 6 },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "100%",
    borderRadius: 100,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  spreadChip: { flexGrow: 1, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
  spreadLabel: { fontSize: 14 },
  chosenLabel: { fontWeight: "700" },
});

import { StyleSheet, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Tap from "../ui/Tap";
import Field from "./Field";

/** Optional choices ({ value, label, icon, spoken }). `value` is a list where several can be chosen. */
const Chips = ({ label, hint, options, value, onChange }) => {
  const colors = useTheme();
  const isList = Array.isArray(value);
  const chosen = isList ? value : [value];
  const toggle = (option, isChosen) => {
    if (!isList) return onChange(isChosen ? null : option);
    return onChange(
      isChosen ? value.filter((other) => other !== option) : [...value, option],
    );
  };

  return (
    <Field label={label}>
      <View
        role={isList ? "group" : "radiogroup"}
        aria-label={label}
        style={styles.chips}
      >
        {options.map((option) => {
          const isChosen = chosen.includes(option.value);
          const icon = isChosen ? "checkmark" : option.icon;
          const tone = isChosen ? "onPrimary" : "text";
          return (
            <Tap
              key={option.value}
              role={isList ? "checkbox" : "radio"}
              aria-checked={isChosen}
              aria-label={option.spoken ?? option.label}
              onPress={() => toggle(option.value, isChosen)}
              style={[
                styles.chip,
                { backgroundColor: isChosen ? colors.primary : colors.tint },
              ]}
            >
              {icon && <Icon name={icon} size={16} tone={tone} />}
              <Label tone={tone} numberOfLines={1} style={styles.label}>
                {option.label}
              </Label>
            </Tap>
          );
        })}
      </View>
      {hint && (
        <Label kind="detail" tone="muted">
          {hint}
        </Label>
      )}
    </Field>
  );
};

export default Chips;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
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
  label: { flexShrink: 1 },
});

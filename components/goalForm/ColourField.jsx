import { StyleSheet, View } from "react-native";
import { GOAL_COLORS } from "../../constants/choices";
import { TARGET } from "../../constants/theme";
import Field from "../forms/Field";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Tap from "../ui/Tap";

const ColourField = ({ value, onChange }) => {
  const { t } = useLocale();
  return (
    <Field label={t("goal.colour")}>
      <View
        role="radiogroup"
        aria-label={t("goal.colour")}
        style={styles.swatches}
      >
        {Object.entries(GOAL_COLORS).map(([name, color]) => (
          <Tap
            key={name}
            role="radio"
            aria-checked={color === value}
            aria-label={t(`colours.${name}`)}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="checkmark" tone="ground" />}
            </View>
          </Tap>
        ))}
      </View>
    </Field>
  );
};

export default ColourField;

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap" },
  target: { width: TARGET, height: TARGET, padding: 4 },
  swatch: {
    flex: 1,
    borderRadius: TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});

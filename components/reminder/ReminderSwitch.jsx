import { StyleSheet, Switch, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useLocale, useTheme } from "../providers/contexts";
import Tap from "../ui/Tap";

/**
 * The system's switch only shows the state here and takes no taps, because turning the reminder on
 * must first ask for a time.
 */
const ReminderSwitch = ({ isOn, onPress }) => {
  const colors = useTheme();
  const { t } = useLocale();
  return (
    <Tap
      testID="reminder-switch"
      role="switch"
      aria-checked={isOn}
      aria-label={t("reminder.title")}
      style={styles.target}
      onPress={onPress}
    >
      <View aria-hidden style={styles.picture}>
        <Switch
          value={isOn}
          thumbColor="white"
          trackColor={{ false: colors.outline, true: colors.primary }}
        />
      </View>
    </Tap>
  );
};

export default ReminderSwitch;

const styles = StyleSheet.create({
  target: { minHeight: TARGET, justifyContent: "center", paddingStart: 12 },
  picture: { pointerEvents: "none" },
});

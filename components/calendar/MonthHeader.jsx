import { StyleSheet } from "react-native";
import { TARGET } from "../../constants/theme";
import { firstDayOf } from "../../rules/days";
import { useSpokenChange } from "../hooks/useSpokenChange";
import { useDialog, useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Stepper from "../ui/Stepper";
import Tap from "../ui/Tap";
import MonthDialog from "./MonthDialog";

const MonthHeader = ({ month, onTurn, onJump }) => {
  const ask = useDialog();
  const { t, format } = useLocale();
  const name = format.day(firstDayOf(month), "monthYear");
  useSpokenChange(name);

  const jump = async () => {
    const picked = await ask(MonthDialog, { month });
    if (picked) onJump(picked);
  };

  return (
    <Stepper
      style={styles.header}
      back={{
        testID: "month-previous",
        label: t("calendar.previous"),
        onPress: () => onTurn(-1),
      }}
      forward={{
        testID: "month-next",
        label: t("calendar.next"),
        onPress: () => onTurn(1),
      }}
    >
      <Tap
        accessibilityHint={t("calendar.jump")}
        onPress={jump}
        style={styles.name}
      >
        <Label
          testID="month-name"
          kind="title"
          centered
          aria-live="polite"
          style={styles.text}
        >
          {name}
        </Label>
        <Icon name="chevron-down" size={14} tone="muted" />
      </Tap>
    </Stepper>
  );
};

export default MonthHeader;

const styles = StyleSheet.create({
  header: { marginHorizontal: -10 },
  name: {
    minHeight: TARGET,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
  text: { flexShrink: 1 },
});

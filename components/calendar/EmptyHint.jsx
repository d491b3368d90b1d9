import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { hasBegun } from "../../rules/markers";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";

/** Explains an empty month or year. If it has not begun, the hint does not suggest a check-in. */
const EmptyHint = ({ range }) => {
  const { t } = useLocale();
  const today = useSelector(selectToday);
  return (
    <Label testID="calendar-hint" tone="muted" centered style={styles.hint}>
      {t(hasBegun(range, today) ? "calendar.empty" : "calendar.toCome")}
    </Label>
  );
};

export default EmptyHint;

const styles = StyleSheet.create({ hint: { marginVertical: 20 } });

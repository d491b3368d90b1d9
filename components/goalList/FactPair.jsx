import { StyleSheet, useWindowDimensions } from "react-native";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";

/** About how wide one character of a card's small text is. */
const CHARACTER_WIDTH = 5.8;
const NO_BREAK_SPACE = "\u00A0";

/**
 * A fact (`children`) and a `remark` on it, for a row that wraps: "1 of 3 this week, 14 in a row".
 * A check-in can add or reword the remark. The remark is always at least `room` characters wide, so
 * that the row wraps the same way before and after the check. The other props go to the remark's
 * Label.
 */
const FactPair = ({ children, remark, room, ...label }) => {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const minWidth = room * CHARACTER_WIDTH * Math.min(fontScale, 1.5);
  return (
    <>
      <Label kind="fact" tone="muted" style={styles.fact}>
        {children}
        {remark && t("counts.separator")}
      </Label>
      <Label
        kind="fact"
        tone="muted"
        style={[styles.remark, { minWidth }]}
        {...(remark && label)}
      >
        {remark ?? NO_BREAK_SPACE}
      </Label>
    </>
  );
};

export default FactPair;

const styles = StyleSheet.create({
  fact: { flexShrink: 1 },
  remark: { flexGrow: 1, flexShrink: 1 },
});

import { StyleSheet, useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";
import { selectPace } from "../../redux/selectors/progress";
import { isCountReached } from "../../rules/measure";
import { useMeasureText } from "../goals/useMeasureText";
import { useLocale } from "../providers/contexts";
import FigureText from "../ui/FigureText";
import Label from "../ui/Label";

/** About how wide one character of a card's small text is. */
const CHARACTER_WIDTH = 5.8;

/**
 * A check-in can reword the pace. Its text always takes the room of a usual one, so that the line
 * wraps the same way before and after the check. Being behind is never red.
 */
const Pace = ({ text, isGood }) => {
  const { leadText } = useMeasureText();
  const { fontScale } = useWindowDimensions();
  const room = leadText(-10).length;
  const minWidth = room * CHARACTER_WIDTH * Math.min(fontScale, 1.5);
  return (
    <Label
      testID="goal-pace"
      kind={isGood ? "factBold" : "fact"}
      tone={isGood ? "primary" : "muted"}
      style={[styles.pace, { minWidth }]}
    >
      {text}
    </Label>
  );
};

/** "350 of 1,000 km, 32 ahead", or "6 of 24" for sub-goals. */
const CardTotal = ({ goal, measure }) => {
  const { t } = useLocale();
  const { standingOf, leadText } = useMeasureText();
  const lead = useSelector((state) => selectPace(state, goal)?.lead);

  let pace = null;
  if (isCountReached(goal, measure))
    pace = <Pace text={t("pace.reached")} isGood />;
  else if (lead !== undefined) {
    const text = leadText(lead, measure.unit, { isBrief: true });
    pace = <Pace text={text} isGood={lead > 0} />;
  }
  return (
    <>
      <Label kind="fact" tone="muted" style={styles.total}>
        <FigureText
          testID={goal.count ? "goal-total" : "goal-steps"}
          {...standingOf(measure)}
        />
        {pace && t("counts.separator")}
      </Label>
      {pace}
    </>
  );
};

export default CardTotal;

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
  pace: { flexGrow: 1, flexShrink: 1 },
});

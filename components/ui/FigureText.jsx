import { StyleSheet } from "react-native";
import { useLocale } from "../providers/contexts";
import Label from "./Label";

// Unicode's "object replacement" character holds the figure's place while the sentence is translated.
const PLACE = "\uFFFC";

/** A quiet sentence (`message` and its `values`) whose {{figure}} is bold, wherever the language puts it. */
const FigureText = ({ message, values, figure, testID }) => {
  const { t } = useLocale();
  const [before, ...after] = t(message, { ...values, figure: PLACE }).split(
    PLACE,
  );
  return (
    <Label testID={testID} kind="fact" tone="muted" style={styles.text}>
      {before}
      <Label kind="factBold">{figure}</Label>
      {after.join("")}
    </Label>
  );
};

export default FigureText;

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

import { StyleSheet, Text } from "react-native";
import { useLocale, useTheme } from "../providers/contexts";

// Unicode's "object replacement" character holds the figure's place while the sentence is translated.
const PLACE = "\uFFFC";

/**
 * A sentence (`message` and its `values`) whose {{figure}} is bold, to go inside a Label. It is no
 * Label itself, because a browser would then give it a direction apart from the text around it.
 */
const FigureText = ({ message, values, testID }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const [before, ...after] = t(message, { ...values, figure: PLACE }).split(
    PLACE,
  );
  return (
    <Text testID={testID}>
      {before}
      <Text style={[styles.figure, { color: colors.text }]}>
        {values.figure}
      </Text>
      {after.join("")}
    </Text>
  );
};

export default FigureText;

const styles = StyleSheet.create({ figure: { fontWeight: "700" } });

import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useLocale } from "../providers/contexts";

const HEIGHT = 4;

/** A card's progress bar. It lies on the card's bottom edge, which serves as its track. */
const CardBar = ({ percent, color }) => {
  const { rtl } = useLocale();
  return (
    <Svg
      aria-hidden
      testID="goal-bar"
      width="100%"
      height={HEIGHT}
      style={styles.bar}
    >
      <Rect
        x={`${rtl ? 100 - percent : 0}%`}
        width={`${percent}%`}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={color}
      />
    </Svg>
  );
};

export default CardBar;

const styles = StyleSheet.create({ bar: { position: "absolute", bottom: -1 } });

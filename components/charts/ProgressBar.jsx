import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useLocale } from "../providers/contexts";

/** Screen readers skip the bar, since its figure stands beside it as text. A background in `style` is its track. */
const ProgressBar = ({ percent, color, height = 6, style }) => {
  const { rtl } = useLocale();
  return (
    <View style={[{ height, borderRadius: height / 2 }, style]}>
      {Boolean(percent) && (
        <Svg aria-hidden width="100%" height={height}>
          <Rect
            x={`${rtl ? 100 - percent : 0}%`}
            width={`${percent}%`}
            height={height}
            rx={height / 2}
            fill={color}
          />
        </Svg>
      )}
    </View>
  );
};

export default ProgressBar;

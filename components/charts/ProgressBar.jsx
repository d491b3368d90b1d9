import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useLocale, useTheme } from "../providers/contexts";

const HEIGHT = 6;

/** Decoration: the percent stands beside it as text. */
const ProgressBar = ({ percent, color, style }) => {
  const colors = useTheme();
  const { rtl } = useLocale();
  return (
    <View style={style}>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Rect
          width="100%"
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={colors.hairline}
        />
        {percent > 0 && (
          <Rect
            x={`${rtl ? 100 - percent : 0}%`}
            width={`${percent}%`}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={color}
          />
        )}
      </Svg>
    </View>
  );
};

export default ProgressBar;

import Ionicons from "@expo/vector-icons/Ionicons";

import { useLocale, useTheme } from "../providers/contexts";
import { layout } from "./layout";

/** Hidden from screen readers unless told otherwise. Back and forward arrows mirror. */
const Icon = ({ name, size = 22, tone = "text", color, style, ...rest }) => {
  const colors = useTheme();
  const { rtl } = useLocale();
  const isMirrored = rtl && /back|forward|undo|play/.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={[isMirrored && layout.mirrored, style]}
      {...rest}
    />
  );
};

export default Icon;

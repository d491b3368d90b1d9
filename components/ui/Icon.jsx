import Feather from "@expo/vector-icons/Feather";
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, Text } from "react-native";
import { useLocale, useTheme } from "../providers/contexts";
import { layout } from "./layout";

/** Root.jsx loads them once, so an icon is a plain text and has no loading of its own. Feather has the calendar's pen. */
export const ICON_FONTS = { ...Ionicons.font, ...Feather.font };

export const glyphOf = (name) => String.fromCodePoint(Ionicons.glyphMap[name]);

/** The glyph `name`, or `children` in the icons' font. Hidden from screen readers unless told otherwise. Arrows mirror. */
const Icon = ({
  name,
  size = 22,
  tone = "text",
  color,
  style,
  children,
  ...rest
}) => {
  const colors = useTheme();
  const { rtl } = useLocale();
  const isMirrored = rtl && /back|forward|undo|play/.test(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.font,
        { fontSize: size, color: color ?? colors[tone] },
        isMirrored && layout.mirrored,
        style,
      ]}
      {...rest}
    >
      {children ?? glyphOf(name)}
    </Text>
  );
};

export default Icon;

const styles = StyleSheet.create({
  font: { fontFamily: Ionicons.getFontFamily() },
});

import Feather from "@expo/vector-icons/Feather";
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, Text } from "react-native";
import { useLocale, useTheme } from "../providers/contexts";
import { layout } from "./layout";

/** Root.jsx loads these fonts once, so an icon can be a plain text. Feather has the calendar's pen. */
export const ICON_FONTS = { ...Ionicons.font, ...Feather.font };

/** The character that stands for an icon in its family's font. */
export const glyphOf = (name, family = Ionicons) =>
  String.fromCodePoint(family.glyphMap[name]);

/** An icon is hidden from screen readers unless it has a `label`. An arrow mirrors with the layout. */
const Icon = ({
  name,
  size = 22,
  tone = "text",
  color,
  label,
  style,
  ...rest
}) => {
  const colors = useTheme();
  const { rtl } = useLocale();
  const isMirrored = rtl && /back|forward|undo|play/.test(name);
  return (
    <Text
      aria-hidden={!label}
      aria-label={label}
      role={label && "img"}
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
      {glyphOf(name)}
    </Text>
  );
};

export default Icon;

const styles = StyleSheet.create({
  font: { fontFamily: Ionicons.getFontFamily() },
});

import { Text } from "react-native";
import { useLocale } from "../providers/contexts";
import { glyphOf } from "../ui/Icon";

/** A check-in, inside a day's text. A glyph counts as a left-to-right letter, so a mirrored row must be told its order. */
const Dot = ({ color }) => (
  <Text testID="marker-dot" style={{ color }}>
    {useLocale().rtl ? `\u202E${glyphOf("ellipse")}\u202C` : glyphOf("ellipse")}
  </Text>
);

export default Dot;

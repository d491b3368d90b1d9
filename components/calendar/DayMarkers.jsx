import Feather from "@expo/vector-icons/Feather";
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, Text } from "react-native";
import { fitMarkers } from "../../rules/markers";
import { useLocale, useTheme } from "../providers/contexts";

const DOTS_IN_A_ROW = 5;
const glyphOf = (name) => String.fromCodePoint(Ionicons.glyphMap[name]);
const [DOT, STAR] = ["ellipse", "star"].map(glyphOf);

// A glyph counts as a left-to-right letter, so a mirrored row must be told its order.
const [MIRROR, END_MIRROR] = ["\u202E", "\u202C"];

/**
 * Up to two rows of five dots, then the stars and the pen: all within a 320 px screen's 44 px
 * column. They are glyphs in two texts, because a phone makes no view for a text inside a text.
 */
const DayMarkers = ({ marker }) => {
  const colors = useTheme();
  const { format, rtl } = useLocale();
  const { dots, moreDots, stars, moreStars } = fitMarkers(marker);
  const more = (count) =>
    count > 0 && (
      <Text testID="marker-more" style={[styles.more, { color: colors.text }]}>
        +{format.digits(count)}
      </Text>
    );

  return (
    <>
      {dots.length > 0 && (
        <Ionicons aria-hidden style={styles.dots}>
          {dots.map((color, index) => (
            <Text key={index} testID="marker-dot" style={{ color }}>
              {index === DOTS_IN_A_ROW && "\n"}
              {rtl ? MIRROR + DOT + END_MIRROR : DOT}
            </Text>
          ))}
          {more(moreDots)}
        </Ionicons>
      )}
      {(stars > 0 || marker.pen) && (
        <Ionicons aria-hidden color={colors.star} style={styles.icons}>
          {Array.from({ length: stars }, (_, index) => (
            <Text
              key={index}
              testID="marker-star"
              style={marker.isFinish && index === 0 && styles.finish}
            >
              {STAR}
            </Text>
          ))}
          {more(moreStars)}
          {marker.pen && (
            <Feather
              testID="marker-pen"
              name="edit-2"
              size={12}
              color={colors.muted}
            />
          )}
        </Ionicons>
      )}
    </>
  );
};

export default DayMarkers;

const styles = StyleSheet.create({
  dots: { fontSize: 8, lineHeight: 10, textAlign: "center" },
  icons: {
    fontSize: 13,
    lineHeight: 20,
    marginHorizontal: -4,
    textAlign: "center",
  },
  finish: { fontSize: 19 },
  more: { fontFamily: "System", fontSize: 12, fontWeight: "700" },
});

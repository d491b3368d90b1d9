import Feather from "@expo/vector-icons/Feather";
import Ionicons from "@expo/vector-icons/Ionicons";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { StyleSheet, Text } from "react-native";
import { fitMarkers } from "../../rules/markers";
import { useLocale, useTheme } from "../providers/contexts";
import { glyphOf } from "../ui/Icon";

const DOTS_IN_A_ROW = 5;

const GLYPHS = {
  dot: glyphOf("ellipse"),
  star: glyphOf("star"),
  outline: glyphOf("star-outline"),
  // Ionicons' pencil is a mere stroke at this size.
  pen: glyphOf("edit-2", Feather),
};

// Unicode takes an icon for a left-to-right letter. U+200F makes its line run from the
// right, and U+202E with U+202C makes the icon follow that order.
const fromTheRight = (glyph) => `\u200F\u202E${glyph}\u202C`;

const MIRRORED_GLYPHS = {
  dot: fromTheRight(GLYPHS.dot),
  star: fromTheRight(GLYPHS.star),
  outline: fromTheRight(GLYPHS.outline),
  pen: fromTheRight(GLYPHS.pen),
};

// Equal dots share one element, so React skips each dot that the next month has in the same place.
const dotOf = weakMapMemoize((place, color, text) => (
  <Text key={place} testID="marker-dot" style={{ color }}>
    {text}
  </Text>
));

/**
 * A day's number, up to two rows of dots, and a row for its stars and pen. All of these fit the 44
 * px column of a 320 px screen. A month has hundreds of markers, so they are glyphs in one text: a
 * phone makes no view for a text inside a text.
 */
const DayText = ({ number, marker, isToday, isFuture }) => {
  const colors = useTheme();
  const { format, rtl } = useLocale();
  const glyphs = rtl ? MIRRORED_GLYPHS : GLYPHS;
  const { dots, moreDots, stars, moreStars, hasOutline } = fitMarkers(marker);
  const digits = format.digits(number);
  const endsFirstRow = (index) =>
    index === DOTS_IN_A_ROW - 1 && dots.length > DOTS_IN_A_ROW;

  const drawMore = (count) => (
    <Text testID="marker-more" style={[styles.more, { color: colors.text }]}>
      +{format.digits(count)}
    </Text>
  );

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      dir={rtl ? "rtl" : "ltr"}
      style={styles.lines}
    >
      <Text
        allowFontScaling
        maxFontSizeMultiplier={1.6}
        style={[
          styles.number,
          isToday && styles.today,
          { color: isFuture ? colors.muted : colors.text },
        ]}
      >
        {dots.length > 0 ? `${digits}\n` : digits}
      </Text>
      {dots.map((color, index) =>
        dotOf(
          index,
          color,
          endsFirstRow(index) ? `${glyphs.dot}\n` : glyphs.dot,
        ),
      )}
      {moreDots > 0 && drawMore(moreDots)}
      {(stars > 0 || hasOutline || marker.pen) && "\n"}
      {Array.from({ length: stars }, (_, index) => (
        <Text
          key={index}
          testID="marker-star"
          style={[
            styles.star,
            marker.isFinish && index === 0 && styles.finish,
            { color: colors.star },
          ]}
        >
          {glyphs.star}
        </Text>
      ))}
      {moreStars > 0 && drawMore(moreStars)}
      {hasOutline && (
        <Text
          testID="marker-landmark"
          style={[styles.star, { color: colors.star }]}
        >
          {glyphs.outline}
        </Text>
      )}
      {marker.pen && (
        <Text testID="marker-pen" style={[styles.pen, { color: colors.muted }]}>
          {glyphs.pen}
        </Text>
      )}
    </Text>
  );
};

export default DayText;

const styles = StyleSheet.create({
  lines: {
    fontFamily: Ionicons.getFontFamily(),
    fontSize: 7,
    marginHorizontal: -4,
    textAlign: "center",
  },
  number: { fontFamily: "System", fontSize: 15, lineHeight: 22 },
  today: { fontWeight: "700" },
  more: { fontFamily: "System", fontSize: 12, fontWeight: "700" },
  star: { fontSize: 13, lineHeight: 19 },
  finish: { fontSize: 18 },
  pen: { fontFamily: Feather.getFontFamily(), fontSize: 12, lineHeight: 19 },
});

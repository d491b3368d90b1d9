import Feather from "@expo/vector-icons/Feather";
import { StyleSheet, Text } from "react-native";
import { useSelector } from "react-redux";
import { washOf } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import { fitMarkers } from "../../rules/markers";
import { useLocale, useTheme } from "../providers/contexts";
import Icon, { glyphOf } from "../ui/Icon";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

const DOTS_IN_A_ROW = 5;

/** A check-in. A glyph counts as a left-to-right letter, so a mirrored row must be told its order. */
const Dot = ({ color }) => (
  <Text testID="marker-dot" style={{ color }}>
    {useLocale().rtl ? `\u202E${glyphOf("ellipse")}\u202C` : glyphOf("ellipse")}
  </Text>
);

const More = ({ count }) => {
  const { format } = useLocale();
  return (
    count > 0 && (
      <Label
        testID="marker-more"
        kind="detailBold"
        allowFontScaling={false}
        style={[styles.letters, styles.more]}
      >
        +{format.digits(count)}
      </Label>
    )
  );
};

/** Up to two rows of five dots, then the stars and the pen: all within a 320 px screen's 44 px column. */
const Markers = ({ marker }) => {
  const colors = useTheme();
  const { dots, moreDots, stars, moreStars } = fitMarkers(marker);
  return (
    <>
      {/* A dot is known by its colour, so one that the next month has too is not drawn again. */}
      {dots.flatMap((color, index) => [
        index % DOTS_IN_A_ROW === 0 && "\n",
        <Dot
          key={color + dots.slice(0, index).filter((it) => it === color).length}
          color={color}
        />,
      ])}
      <More count={moreDots} />
      {(stars > 0 || marker.pen) && "\n"}
      {Array.from({ length: stars }, (_, index) => (
        <Icon
          key={index}
          testID="marker-star"
          name="star"
          tone="star"
          size={marker.isFinish && index === 0 ? 18 : 13}
          style={styles.sign}
        />
      ))}
      <More count={moreStars} />
      {/* Ionicons' pencil is a mere stroke at this size. */}
      {marker.pen && (
        <Feather
          testID="marker-pen"
          name="edit-2"
          size={12}
          color={colors.muted}
          style={styles.sign}
        />
      )}
    </>
  );
};

/**
 * react-native-calendars' `dayComponent`. Its own idea of today is not used. A completion's day is
 * framed. The number and the markers are one text, because a phone makes no view for a text inside a text.
 */
const DayCell = ({ date, marking: marker, onPress }) => {
  const colors = useTheme();
  const { t, format, listOf, rtl } = useLocale();
  const today = useSelector(selectToday);
  const day = date.dateString;
  const isToday = day === today;
  const spoken = [
    isToday && t("common.today"),
    format.day(day, "full"),
    marker?.dots.length && t("counts.checkIns", { count: marker.dots.length }),
    marker?.stars && t("counts.achievements", { count: marker.stars }),
    marker?.isFinish && t("completion.star"),
    marker?.pen && t("calendar.hasEntry"),
  ];

  return (
    <Tap
      testID={`day-${day}`}
      aria-label={listOf(spoken.filter(Boolean))}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        marker?.isFinish && {
          borderColor: colors.star,
          backgroundColor: washOf(colors.star, colors),
        },
        isToday && { backgroundColor: colors.tint },
      ]}
    >
      <Icon dir={rtl ? "rtl" : "ltr"} size={7} style={styles.lines}>
        <Label
          kind={isToday ? "strong" : "body"}
          tone={day > today ? "muted" : "text"}
          allowFontScaling
          maxFontSizeMultiplier={1.6}
          style={[styles.letters, styles.number]}
        >
          {format.digits(date.day)}
        </Label>
        {marker && <Markers marker={marker} />}
      </Icon>
    </Tap>
  );
};

export default DayCell;

const styles = StyleSheet.create({
  cell: {
    alignSelf: "stretch",
    minHeight: 64,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: "transparent",
  },
  lines: { marginHorizontal: -4, textAlign: "center" },
  letters: { fontFamily: "System", textAlign: "center" },
  number: { fontSize: 15, lineHeight: 22 },
  more: { fontSize: 12 },
  sign: { lineHeight: 19 },
});

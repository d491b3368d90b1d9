import { StyleSheet, View } from "react-native";
import { fitMarkers } from "../../rules/markers";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";

const DOT = 6;
const GAP = 2;
const ROW_WIDTH = 5 * DOT + 4 * GAP;

/** Up to two rows of five dots, then the stars and the pen: all within a 320 px screen's 44 px column. */
const DayMarkers = ({ marker }) => {
  const { format } = useLocale();
  const { dots, moreDots, stars, moreStars } = fitMarkers(marker);
  const more = (count) =>
    count > 0 && (
      <Label testID="marker-more" allowFontScaling={false} style={styles.more}>
        +{format.digits(count)}
      </Label>
    );

  return (
    <>
      <View style={styles.dots}>
        {dots.map((color, index) => (
          <View
            key={index}
            testID="marker-dot"
            style={[styles.dot, { backgroundColor: color }]}
          />
        ))}
        {more(moreDots)}
      </View>
      {(stars > 0 || marker.pen) && (
        <View style={styles.icons}>
          {Array.from({ length: stars }, (_, index) => (
            <Icon
              key={index}
              testID="marker-star"
              name="star"
              size={13}
              tone="star"
            />
          ))}
          {more(moreStars)}
          {marker.pen && (
            <Icon testID="marker-pen" name="pencil" size={12} tone="muted" />
          )}
        </View>
      )}
    </>
  );
};

export default DayMarkers;

const styles = StyleSheet.create({
  dots: {
    width: ROW_WIDTH + 1,
    minHeight: DOT,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
  },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
  more: { fontSize: 9, lineHeight: 9, fontWeight: "700" },
  icons: { flexDirection: "row", alignItems: "center" },
});

import { StyleSheet, View } from "react-native";
import { washOf } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Icon from "./Icon";

/**
 * An icon in `color`, or in the palette's `tone`, on a wash of the same colour. With the `look`
 * "solid" the tile is filled with that colour, and with "bare" it has no fill. A screen reader says
 * the `label`, if there is one.
 */
const Tile = ({ icon, tone, color, look, label, children }) => {
  const colors = useTheme();
  const ink = color ?? colors[tone];
  const isSolid = look === "solid";
  const fill = { backgroundColor: isSolid ? ink : washOf(ink, colors) };
  return (
    <View style={[styles.tile, look !== "bare" && fill]}>
      {children ?? (
        <Icon name={icon} label={label} color={isSolid ? colors.ground : ink} />
      )}
    </View>
  );
};

export default Tile;

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
  },
});

import { StyleSheet, View } from "react-native";
import { washOf } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Icon from "./Icon";

/**
 * An icon in `color`, or in the palette's `tone`, on a wash of the same colour. A tile that
 * `isSolid` is filled with that colour, and its icon has the background's.
 */
const Tile = ({ icon, tone, color, isSolid, children }) => {
  const colors = useTheme();
  const ink = color ?? colors[tone];
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: isSolid ? ink : washOf(ink, colors) },
      ]}
    >
      {children ?? <Icon name={icon} color={isSolid ? colors.ground : ink} />}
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

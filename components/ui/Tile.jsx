import { StyleSheet, View } from "react-native";
import Icon from "./Icon";

const Tile = ({ icon, color, children }) => (
  <View style={styles.tile}>
    <View
      style={[StyleSheet.absoluteFill, styles.wash, { backgroundColor: color }]}
    />
    {children ?? <Icon name={icon} color={color} />}
  </View>
);

export default Tile;

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
  },
  wash: { borderRadius: 10, opacity: 0.15 },
});

import { StyleSheet, View } from "react-native";
import IconButton from "./IconButton";

/** Back and forward arrows around a value. `back` and `forward` are IconButton props. */
const Stepper = ({ back, forward, children }) => (
  <View style={styles.stepper}>
    <IconButton icon="chevron-back" {...back} />
    <View style={styles.value}>{children}</View>
    <IconButton icon="chevron-forward" {...forward} />
  </View>
);

export default Stepper;

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { flex: 1, alignItems: "center" },
});

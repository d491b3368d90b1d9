import { StyleSheet, View } from "react-native";
import IconButton from "./IconButton";

/** Back and forward arrows around a value. `back` and `forward` are IconButton props. */
const Stepper = ({ back, forward, style, children }) => (
  <View style={[styles.stepper, style]}>
    <IconButton icon="chevron-back" {...back} />
    {children}
    <IconButton icon="chevron-forward" {...forward} />
  </View>
);

export default Stepper;

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});

import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useTheme } from "../providers/contexts";
import Loading from "./Loading";

const BusyOverlay = () => {
  const colors = useTheme();
  const isBusy = useSelector((state) => state.feedback.isBusy);
  return (
    isBusy && (
      <View
        testID="busy"
        style={[
          StyleSheet.absoluteFill,
          styles.veil,
          { backgroundColor: colors.ground },
        ]}
      >
        <Loading />
      </View>
    )
  );
};

export default BusyOverlay;

const styles = StyleSheet.create({ veil: { opacity: 0.8 } });

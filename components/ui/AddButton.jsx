import { StyleSheet } from "react-native";
import { ADD_BUTTON_SIZE, GUTTER } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import IconButton from "./IconButton";

const AddButton = (props) => {
  const colors = useTheme();
  return (
    <IconButton
      icon="add"
      size={28}
      tone="onPrimary"
      style={[styles.floating, { backgroundColor: colors.primary }]}
      {...props}
    />
  );
};

export default AddButton;

const styles = StyleSheet.create({
  floating: {
    position: "absolute",
    end: GUTTER,
    bottom: GUTTER,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
  },
});

import { StyleSheet } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import IconButton from "./IconButton";

/** The round + in a tab's header. */
const AddButton = (props) => {
  const colors = useTheme();
  return (
    <IconButton
      icon="add"
      size={28}
      tone="onPrimary"
      style={[styles.round, { backgroundColor: colors.primary }]}
      {...props}
    />
  );
};

export default AddButton;

const styles = StyleSheet.create({ round: { borderRadius: TARGET / 2 } });

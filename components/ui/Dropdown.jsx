import { StyleSheet } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Icon from "./Icon";

const ICONS = {
  ArrowDownIconComponent: () => <Icon name="chevron-down" size={16} />,
  ArrowUpIconComponent: () => <Icon name="chevron-up" size={16} />,
  TickIconComponent: () => <Icon name="checkmark" size={16} tone="primary" />,
};

const Dropdown = ({ label, value, onChange, ...picker }) => {
  const colors = useTheme();
  return (
    <DropDownPicker
      value={value}
      setValue={(update) => onChange(update(value))}
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={6.5 * TARGET}
      props={{
        role: "button",
        "aria-label": label,
        "aria-expanded": picker.open,
      }}
      itemProps={{ role: "button" }}
      arrowIconContainerStyle={styles.arrow}
      dropDownContainerStyle={[
        styles.list,
        { backgroundColor: colors.raised, borderColor: colors.outline },
      ]}
      listItemContainerStyle={styles.item}
      textStyle={[styles.text, { color: colors.text }]}
      {...ICONS}
      {...picker}
    />
  );
};

export default Dropdown;

const styles = StyleSheet.create({
  list: { borderRadius: 10 },
  arrow: { marginLeft: 0 },
  item: { height: TARGET },
  text: { fontSize: 15, fontWeight: "700", textAlign: "center" },
});

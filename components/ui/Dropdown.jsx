import { StyleSheet } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { TARGET } from "../../constants/theme";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import { useDialog, useTheme } from "../providers/contexts";
import Icon from "./Icon";

const ICONS = {
  ArrowDownIconComponent: () => <Icon name="chevron-down" size={16} />,
  ArrowUpIconComponent: () => <Icon name="chevron-up" size={16} />,
  TickIconComponent: () => <Icon name="checkmark" size={16} tone="primary" />,
};

// Android cannot scroll a list that hangs outside its parent, so a longer one opens as a dialog.
const MAX_ROWS = 6;

const Dropdown = ({ label, value, onChange, setOpen, ...picker }) => {
  const colors = useTheme();
  const ask = useDialog();

  const toggle = async (isOpen) => {
    if (!isOpen || picker.items.length <= MAX_ROWS) return setOpen(isOpen);
    const chosen = await ask(ChoiceDialog, {
      title: label,
      options: picker.items,
      value,
    });
    if (chosen) onChange(chosen.value);
  };

  return (
    <DropDownPicker
      value={value}
      setValue={(update) => onChange(update(value))}
      setOpen={toggle}
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={(MAX_ROWS + 1) * TARGET}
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

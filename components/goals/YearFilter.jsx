import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { useDispatch, useSelector } from "react-redux";
import { TARGET } from "../../constants/theme";
import { selectYear, selectYears } from "../../redux/selectors/goals";
import { filterChanged } from "../../redux/slices/filter";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";

const ARROWS = {
  ArrowDownIconComponent: () => <Icon name="chevron-down" size={16} />,
  ArrowUpIconComponent: () => <Icon name="chevron-up" size={16} />,
  TickIconComponent: () => <Icon name="checkmark" size={16} tone="primary" />,
};

const YearFilter = () => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { t, format } = useLocale();
  const { fontScale } = useWindowDimensions();
  const year = useSelector(selectYear);
  const years = useSelector(selectYears);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <DropDownPicker
      testID="year-filter"
      open={isOpen}
      setOpen={setIsOpen}
      value={year}
      setValue={(update) => dispatch(filterChanged({ year: update(year) }))}
      items={years.map((value) => ({ value, label: format.digits(value) }))}
      placeholder={format.digits(year)}
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={6.5 * TARGET}
      props={{
        role: "button",
        "aria-label": `${t("common.year")} ${format.digits(year)}`,
        "aria-expanded": isOpen,
      }}
      itemProps={{ role: "button" }}
      containerStyle={{ width: 52 + 42 * fontScale }}
      style={[styles.box, { backgroundColor: colors.tint }]}
      dropDownContainerStyle={[
        styles.list,
        { backgroundColor: colors.raised, borderColor: colors.outline },
      ]}
      listItemContainerStyle={styles.item}
      textStyle={[styles.text, { color: colors.text }]}
      {...ARROWS}
    />
  );
};

export default YearFilter;

const styles = StyleSheet.create({
  box: { minHeight: TARGET, borderWidth: 0, borderRadius: 10 },
  list: { borderRadius: 10 },
  item: { height: TARGET },
  text: { fontSize: 15, fontWeight: "700", textAlign: "center" },
});

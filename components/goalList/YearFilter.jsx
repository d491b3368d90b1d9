import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { useDispatch, useSelector } from "react-redux";
import { GUTTER, TARGET } from "../../constants/theme";
import { selectYear, selectYears } from "../../redux/selectors/goals";
import { showYear } from "../../redux/thunks/goals";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

const YearRow = ({ item, label, isSelected, onPress }) => (
  <Tap
    aria-current={isSelected}
    onPress={() => onPress(item)}
    style={styles.row}
  >
    <Label kind="strong">{label}</Label>
    {isSelected && <Icon name="checkmark" size={16} tone="primary" />}
  </Tap>
);

const YearList = ({ year, setIsOpen }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { format } = useLocale();
  const years = useSelector(selectYears);
  return (
    <DropDownPicker
      open
      setOpen={setIsOpen}
      value={year}
      setValue={(update) => dispatch(showYear(update(year)))}
      items={years.map((value) => ({ value, label: format.digits(value) }))}
      renderListItem={YearRow}
      closeOnBackPressed
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={7.5 * TARGET}
      style={styles.unused}
      containerStyle={styles.stretched}
      dropDownContainerStyle={[
        styles.list,
        { backgroundColor: colors.raised, borderColor: colors.outline },
      ]}
    />
  );
};

/**
 * It lies over the whole screen: Android scrolls only what is inside its parent, and a tap anywhere
 * else closes the list. The dropdown's own button is not used, since it knows nothing of double taps or roles.
 */
const YearFilter = () => {
  const navigation = useNavigation();
  const colors = useTheme();
  const { t, format } = useLocale();
  const year = useSelector(selectYear);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(
    () => navigation.addListener("blur", () => setIsOpen(false)),
    [navigation],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {isOpen && (
        <Tap
          aria-label={t("common.close")}
          onPress={() => setIsOpen(false)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.place}>
        <Tap
          testID="year-filter"
          aria-label={`${t("common.year")} ${format.digits(year)}`}
          aria-expanded={isOpen}
          isOnce
          onPress={() => setIsOpen(!isOpen)}
          style={[styles.row, styles.button, { backgroundColor: colors.tint }]}
        >
          <Label kind="strong" maxFontSizeMultiplier={1.5}>
            {format.digits(year)}
          </Label>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} />
        </Tap>
        {isOpen && <YearList year={year} setIsOpen={setIsOpen} />}
      </View>
    </View>
  );
};

export default YearFilter;

const styles = StyleSheet.create({
  layer: { zIndex: 2, pointerEvents: "box-none" },
  place: { alignSelf: "flex-end", marginTop: 8, marginEnd: GUTTER },
  button: { borderRadius: 10 },
  unused: { display: "none" },
  stretched: { width: "auto" },
  list: {
    position: "relative",
    top: 0,
    width: "auto",
    borderRadius: 10,
  },
  row: {
    minHeight: TARGET,
    paddingHorizontal: 14,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
});

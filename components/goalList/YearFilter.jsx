import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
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
    role="radio"
    aria-checked={isSelected}
    onPress={() => onPress(item)}
    style={styles.row}
  >
    <Label kind="strong">{label}</Label>
    {isSelected && <Icon name="checkmark" size={16} tone="primary" />}
  </Tap>
);

/** Opens the filter. The dropdown's own button is not used, since it knows nothing of double taps or roles. */
export const YearButton = ({ isOpen, setIsOpen }) => {
  const { t, format } = useLocale();
  const year = format.digits(useSelector(selectYear));
  return (
    <Tap
      testID="year-filter"
      aria-label={`${t("common.year")} ${year}`}
      aria-expanded={isOpen}
      isOnce
      onPress={() => setIsOpen(!isOpen)}
      style={[styles.row, styles.button]}
    >
      <Label kind="strong" tone="muted" maxFontSizeMultiplier={1.5}>
        {year}
      </Label>
      <Icon
        name={isOpen ? "chevron-up" : "chevron-down"}
        size={16}
        tone="muted"
      />
    </Tap>
  );
};

const YearList = ({ setIsOpen }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { format } = useLocale();
  const year = useSelector(selectYear);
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
 * The open list of years. Its layer covers the screen, because Android scrolls only what is inside
 * its parent. A tap on the layer closes the list.
 */
const YearFilter = ({ setIsOpen }) => {
  const navigation = useNavigation();
  const { t } = useLocale();

  useEffect(
    () => navigation.addListener("blur", () => setIsOpen(false)),
    [navigation, setIsOpen],
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Tap
        aria-label={t("common.close")}
        onPress={() => setIsOpen(false)}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="radiogroup"
        aria-label={t("common.year")}
        style={styles.place}
      >
        <YearList setIsOpen={setIsOpen} />
      </View>
    </View>
  );
};

export default YearFilter;

const styles = StyleSheet.create({
  layer: { zIndex: 2 },
  place: { alignSelf: "flex-start", marginTop: 54, marginStart: 5 * GUTTER },
  button: { paddingHorizontal: 10, gap: 4 },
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

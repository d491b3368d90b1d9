import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import DropDownPicker from "react-native-dropdown-picker";
import { useDispatch, useSelector } from "react-redux";
import { GUTTER, TARGET } from "../../constants/theme";
import { selectYear, selectYears } from "../../redux/selectors/goals";
import { showYear } from "../../redux/thunks/goals";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Tap from "../ui/Tap";
import { admitsTap } from "../ui/taps";

const ARROWS = {
  ArrowDownIconComponent: () => <Icon name="chevron-down" size={16} />,
  ArrowUpIconComponent: () => <Icon name="chevron-up" size={16} />,
};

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

/** It lies over the whole screen: Android scrolls only what is inside its parent, and a tap anywhere else closes the list. */
const YearFilter = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const colors = useTheme();
  const { t, format } = useLocale();
  const { fontScale } = useWindowDimensions();
  const year = useSelector(selectYear);
  const years = useSelector(selectYears);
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
      <DropDownPicker
        testID="year-filter"
        open={isOpen}
        setOpen={setIsOpen}
        value={year}
        setValue={(update) => dispatch(showYear(update(year)))}
        items={years.map((value) => ({ value, label: format.digits(value) }))}
        placeholder={format.digits(year)}
        renderListItem={YearRow}
        closeOnBackPressed
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={7.5 * TARGET}
        props={{
          // TouchableOpacity does not pass `role` on.
          accessibilityRole: "button",
          "aria-label": `${t("common.year")} ${format.digits(year)}`,
          "aria-expanded": isOpen,
          // Opening and closing count as two controls, so a double tap leaves the list open.
          onPress: (event) =>
            admitsTap(`year list ${isOpen}`, event) && setIsOpen(!isOpen),
        }}
        containerStyle={[styles.place, { width: 52 + 42 * fontScale }]}
        style={[styles.button, { backgroundColor: colors.tint }]}
        arrowIconContainerStyle={styles.arrow}
        dropDownContainerStyle={[
          styles.list,
          { backgroundColor: colors.raised, borderColor: colors.outline },
        ]}
        textStyle={[styles.text, { color: colors.text }]}
        {...ARROWS}
      />
    </View>
  );
};

export default YearFilter;

const styles = StyleSheet.create({
  layer: { zIndex: 2, pointerEvents: "box-none" },
  place: { alignSelf: "flex-end", marginTop: 8, marginEnd: GUTTER },
  button: { minHeight: TARGET, borderWidth: 0, borderRadius: 10, gap: 5 },
  arrow: { marginLeft: 0 },
  list: { position: "relative", top: 0, borderRadius: 10 },
  text: { fontSize: 15, fontWeight: "700", textAlign: "center" },
  row: {
    minHeight: TARGET,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});

import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { TARGET } from "../../constants/theme";
import { selectYear, selectYears } from "../../redux/selectors/goals";
import { filterChanged } from "../../redux/slices/filter";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import Tap from "../ui/Tap";

/** Until `Dropdown` has loaded, a button that looks the same stands in for it. */
const YearFilter = ({ Dropdown }) => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { t, format } = useLocale();
  const { fontScale } = useWindowDimensions();
  const year = useSelector(selectYear);
  const years = useSelector(selectYears);
  const [isOpen, setIsOpen] = useState(false);
  const shown = format.digits(year);
  const label = `${t("common.year")} ${shown}`;
  const button = {
    testID: "year-filter",
    style: [styles.box, { backgroundColor: colors.tint }],
  };

  return (
    <View style={{ width: 52 + 42 * fontScale }}>
      {Dropdown ? (
        <Dropdown
          label={label}
          placeholder={shown}
          open={isOpen}
          setOpen={setIsOpen}
          value={year}
          onChange={(picked) => dispatch(filterChanged({ year: picked }))}
          items={years.map((value) => ({ value, label: format.digits(value) }))}
          {...button}
        />
      ) : (
        <Tap aria-label={label} onPress={() => setIsOpen(true)} {...button}>
          <Label kind="strong" centered style={layout.fill}>
            {shown}
          </Label>
          <Icon name="chevron-down" size={16} />
        </Tap>
      )}
    </View>
  );
};

export default YearFilter;

const styles = StyleSheet.create({
  box: {
    minHeight: TARGET,
    paddingHorizontal: 10,
    borderWidth: 0,
    borderRadius: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
  },
});

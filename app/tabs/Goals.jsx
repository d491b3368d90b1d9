import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import ActiveList from "../../components/goals/ActiveList";
import CompletedList from "../../components/goals/CompletedList";
import TodayBanner from "../../components/goals/TodayBanner";
import YearFilter from "../../components/goals/YearFilter";
import { useLocale } from "../../components/providers/contexts";
import AddButton from "../../components/ui/AddButton";
import { layout } from "../../components/ui/layout";
import Screen from "../../components/ui/Screen";
import Toggle from "../../components/ui/Toggle";
import { selectYear } from "../../redux/selectors/goals";
import { filterChanged } from "../../redux/slices/filter";
import { useDeferred } from "../deferred";

const Goals = ({ navigation }) => {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const year = useSelector(selectYear);
  const status = useSelector((state) => state.filter.status);
  const DragList = useDeferred("DragList");
  const Dropdown = useDeferred("Dropdown");
  const add = () => navigation.navigate("GoalForm");
  const filters = ["active", "completed"].map((value) => ({
    value,
    label: t(`goals.${value}`),
    testID: `filter-${value}`,
  }));

  return (
    <Screen
      isTab
      title={t("tabs.goals")}
      actions={<YearFilter Dropdown={Dropdown} />}
    >
      <View style={[layout.gutter, styles.top]}>
        <TodayBanner />
        <Toggle
          options={filters}
          value={status}
          onChange={(value) => dispatch(filterChanged({ status: value }))}
        />
      </View>
      {status === "active" ? (
        <ActiveList DragList={DragList} onAdd={add} />
      ) : (
        <CompletedList year={year} />
      )}
      <AddButton testID="add-goal" label={t("goals.add")} onPress={add} />
    </Screen>
  );
};

export default Goals;

const styles = StyleSheet.create({ top: { paddingBottom: 4 } });

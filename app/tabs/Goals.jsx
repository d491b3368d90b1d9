import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import ActiveList from "../../components/goalList/ActiveList";
import CompletedList from "../../components/completed/CompletedList";
import TodayBanner from "../../components/goalList/TodayBanner";
import YearFilter, { YearButton } from "../../components/goalList/YearFilter";
import { useLocale } from "../../components/providers/contexts";
import AddButton from "../../components/ui/AddButton";
import { layout } from "../../components/ui/layout";
import Screen from "../../components/ui/Screen";
import Toggle from "../../components/ui/Toggle";
import { selectYear } from "../../redux/selectors/goals";
import { statusFiltered } from "../../redux/slices/view";

const Goals = ({ navigation }) => {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const year = useSelector(selectYear);
  const status = useSelector((state) => state.view.status);
  const [isChoosingYear, setIsChoosingYear] = useState(false);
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
      besideTitle={
        <YearButton isOpen={isChoosingYear} setIsOpen={setIsChoosingYear} />
      }
      actions={
        <AddButton testID="add-goal" label={t("goals.add")} onPress={add} />
      }
      overlay={isChoosingYear && <YearFilter setIsOpen={setIsChoosingYear} />}
    >
      <View style={[layout.gutter, styles.top]}>
        <TodayBanner />
        <Toggle
          options={filters}
          value={status}
          onChange={(value) => dispatch(statusFiltered(value))}
        />
      </View>
      {status === "active" ? <ActiveList /> : <CompletedList year={year} />}
    </Screen>
  );
};

export default Goals;

const styles = StyleSheet.create({ top: { paddingBottom: 4 } });

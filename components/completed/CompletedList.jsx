import { FlatList } from "react-native";
import { useSelector } from "react-redux";
import { selectCompletedGoals } from "../../redux/selectors/goals";
import { useLocale } from "../providers/contexts";
import EmptyState from "../ui/EmptyState";
import { layout } from "../ui/layout";
import CompletedRow from "./CompletedRow";

/** With no `year`, all years. */
const CompletedList = ({ year }) => {
  const { t } = useLocale();
  const completed = useSelector((state) => selectCompletedGoals(state, year));
  return (
    <FlatList
      data={completed}
      keyExtractor={({ goal }) => goal.id}
      renderItem={({ item }) => <CompletedRow {...item} />}
      contentContainerStyle={layout.pageWithAddButton}
      ListEmptyComponent={
        <EmptyState icon="star-outline" title={t("completion.empty")} />
      }
    />
  );
};

export default CompletedList;

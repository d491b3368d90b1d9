import CompletedList from "../components/completed/CompletedList";
import { useLocale } from "../components/providers/contexts";
import Screen from "../components/ui/Screen";

const CompletedGoals = () => (
  <Screen title={useLocale().t("completion.list")}>
    <CompletedList />
  </Screen>
);

export default CompletedGoals;

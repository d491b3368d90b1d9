import { FlatList } from "react-native";
import { useSelector } from "react-redux";
import CheckInRow from "../components/goalPage/CheckInRow";
import { useRouteGoal } from "../components/goalPage/useRouteGoal";
import { useLocale } from "../components/providers/contexts";
import { layout } from "../components/ui/layout";
import Screen from "../components/ui/Screen";
import { selectHistory } from "../redux/selectors/checkIns";

const CheckInHistory = () => {
  const { t } = useLocale();
  const goal = useRouteGoal();
  const history = useSelector((state) => selectHistory(state, goal?.id));
  return (
    <Screen title={t("history.title")}>
      <FlatList
        data={history}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CheckInRow goal={goal} checkIn={item} />}
        initialNumToRender={16}
        windowSize={7}
        contentContainerStyle={layout.page}
      />
    </Screen>
  );
};

export default CheckInHistory;

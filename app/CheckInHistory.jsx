import { FlatList } from "react-native";
import { useSelector } from "react-redux";
import { useRouteGoal } from "../components/goalPage/useRouteGoal";
import { useCheckInDetail } from "../components/goals/useCheckInDetail";
import { useCheckIn } from "../components/goals/useCheckIn";
import { useLocale } from "../components/providers/contexts";
import Icon from "../components/ui/Icon";
import { layout } from "../components/ui/layout";
import Row from "../components/ui/Row";
import Screen from "../components/ui/Screen";
import { selectHistory } from "../redux/selectors/checkIns";

/** One line of a goal's history. A tap edits the check-in's note and amount. */
const CheckInRow = ({ goal, checkIn }) => {
  const { t, format } = useLocale();
  const { edit } = useCheckIn(goal);
  const detail = useCheckInDetail(goal, checkIn);
  return (
    <Row
      testID="history-row"
      title={format.day(checkIn.date, "full")}
      titleKind="body"
      detail={detail || t("checkIn.addNote")}
      trailing={<Icon name="create-outline" size={18} tone="muted" />}
      onPress={() => edit(checkIn.date)}
    />
  );
};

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

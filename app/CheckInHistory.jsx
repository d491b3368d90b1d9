import { FlatList } from "react-native";
import { useSelector } from "react-redux";
import { useRouteGoal } from "../components/goalPage/useRouteGoal";
import { useNoteEditor } from "../components/goals/useCheckIn";
import { useLocale } from "../components/providers/contexts";
import Icon from "../components/ui/Icon";
import { layout } from "../components/ui/layout";
import Row from "../components/ui/Row";
import Screen from "../components/ui/Screen";
import { selectToday } from "../redux/selectors/basics";
import { selectHistory } from "../redux/selectors/checkIns";
import { checkInProblem } from "../rules/checkIns";

/** One line of a goal's history. Inside the window a tap edits its note. */
const CheckInRow = ({ goal, checkIn }) => {
  const { t, format } = useLocale();
  const editNote = useNoteEditor();
  const isEditable = !checkInProblem(
    goal,
    checkIn.date,
    useSelector(selectToday),
  );
  return (
    <Row
      testID="history-row"
      title={format.day(checkIn.date, "full")}
      titleKind="body"
      detail={checkIn.note || (isEditable && t("checkIn.addNote"))}
      trailing={
        isEditable && <Icon name="create-outline" size={18} tone="muted" />
      }
      onPress={isEditable ? () => editNote(checkIn) : undefined}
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

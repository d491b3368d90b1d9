import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { checkInProblem } from "../../rules/checkIns";
import { useNoteEditor } from "../goals/useCheckIn";
import { useLocale } from "../providers/contexts";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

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

export default CheckInRow;

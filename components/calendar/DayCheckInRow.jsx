import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { checkInProblem, removalProblem } from "../../rules/checkIns";
import GoalTile from "../goals/GoalTile";
import { useCheckIn, useNoteEditor } from "../goals/useCheckIn";
import { useLocale } from "../providers/contexts";
import CheckCircle from "../ui/CheckCircle";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

const DayCheckInRow = ({ goal, checkIn, date }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useSelector(selectToday);
  const editNote = useNoteEditor();
  const toggle = useCheckIn(goal);
  const problemOf = checkIn ? removalProblem : checkInProblem;
  const { id, title } = goal;

  return (
    <Row
      leading={<GoalTile goal={goal} />}
      title={title}
      detail={checkIn?.note}
      onPress={() => navigation.navigate("GoalDetail", { id })}
      controls={
        <>
          {checkIn && !checkInProblem(goal, date, today) && (
            <IconButton
              icon="create-outline"
              size={20}
              tone="muted"
              label={t("checkIn.noteNamed", { title })}
              onPress={() => editNote(checkIn)}
            />
          )}
          <CheckCircle
            testID="day-check"
            color={goal.color}
            checked={Boolean(checkIn)}
            isLocked={Boolean(problemOf(goal, date, today))}
            label={t("checkIn.named", { title })}
            onPress={() => toggle(date)}
          />
        </>
      }
    />
  );
};

export default DayCheckInRow;

import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { toggleCheckIn } from "../../redux/thunks/checkIns";
import { checkInProblem } from "../../rules/checkIns";
import GoalTile from "../goals/GoalTile";
import { useNoteEditor } from "../hooks/useNoteEditor";
import { useLocale } from "../providers/contexts";
import CheckCircle from "../ui/CheckCircle";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

const DayCheckInRow = ({ goal, checkIn, date }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useLocale();
  const editNote = useNoteEditor();
  const isLocked = Boolean(
    checkInProblem(goal, date, useSelector(selectToday)),
  );
  const { id, title } = goal;

  return (
    <Row
      leading={<GoalTile goal={goal} />}
      title={title}
      detail={checkIn?.note}
      onPress={() => navigation.navigate("GoalDetail", { id })}
      controls={
        <>
          {checkIn && !isLocked && (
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
            checked={Boolean(checkIn)}
            isLocked={isLocked}
            label={t("checkIn.named", { title })}
            onPress={() => dispatch(toggleCheckIn({ goalId: id, date }))}
          />
        </>
      }
    />
  );
};

export default memo(DayCheckInRow);

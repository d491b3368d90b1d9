import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { checkInProblem, removalProblem } from "../../rules/checkIns";
import { takesAmounts } from "../../rules/measure";
import GoalTile from "../goals/GoalTile";
import { useCheckInDetail } from "../goals/useCheckInDetail";
import { useCheckIn } from "../goals/useCheckIn";
import { useGoalName } from "../goals/useGoalName";
import { useLocale } from "../providers/contexts";
import CheckCircle from "../ui/CheckCircle";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

const DayCheckInRow = ({ goal, checkIn, date }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const today = useSelector(selectToday);
  const { toggle, edit } = useCheckIn(goal);
  const title = useGoalName(goal);
  const detail = useCheckInDetail(goal, checkIn);
  const problemOf = checkIn ? removalProblem : checkInProblem;

  return (
    <Row
      leading={<GoalTile goal={goal} />}
      title={title}
      detail={detail}
      onPress={() => navigation.navigate("GoalDetail", { id: goal.id })}
      controls={
        <>
          {checkIn && (
            <IconButton
              icon="create-outline"
              size={20}
              tone="muted"
              label={t(
                takesAmounts(goal) ? "checkIn.editNamed" : "checkIn.noteNamed",
                { title },
              )}
              onPress={() => edit(date)}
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

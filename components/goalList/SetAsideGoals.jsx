import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { selectSetAsideGoals } from "../../redux/selectors/goals";
import { resumeGoal } from "../../redux/thunks/goals";
import GoalTile from "../goals/GoalTile";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import FoldRow from "../ui/FoldRow";
import PillButton from "../ui/PillButton";
import Row from "../ui/Row";

/** The folded row at the end of the Active list. */
const SetAsideGoals = () => {
  const navigation = useNavigation();
  const { t, say } = useLocale();
  const goals = useSelector(selectSetAsideGoals, shallowEqual);
  const [isOpen, setIsOpen] = useState(false);
  const resume = useAction(resumeGoal);
  if (!goals.length) return null;

  return (
    <>
      <FoldRow
        testID="set-aside-row"
        title={t("aside.list", { total: goals.length })}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        goals.map((goal) => (
          <Row
            key={goal.id}
            testID="aside-goal"
            leading={<GoalTile goal={goal} />}
            title={goal.title}
            detail={say("aside.since", { day: goal.setAsideOn })}
            onPress={() => navigation.navigate("GoalDetail", { id: goal.id })}
            controls={
              <PillButton
                look="quiet"
                label={t("aside.resume")}
                onPress={() => resume(goal)}
              />
            }
          />
        ))}
    </>
  );
};

export default SetAsideGoals;

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { selectSetAsideGoals } from "../../redux/selectors/goals";
import { resumeGoal } from "../../redux/thunks/pauses";
import { setAsideSince } from "../../rules/pauses";
import GoalTile from "../goals/GoalTile";
import { useGoalName } from "../goals/useGoalName";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import FoldRow from "../ui/FoldRow";
import PillButton from "../ui/PillButton";
import Row from "../ui/Row";

const SetAsideRow = ({ goal }) => {
  const navigation = useNavigation();
  const { t, say } = useLocale();
  const name = useGoalName(goal);
  const resume = useAction(() => resumeGoal(goal));
  return (
    <Row
      testID="aside-goal"
      leading={<GoalTile goal={goal} />}
      title={name}
      detail={say("aside.since", { day: setAsideSince(goal) })}
      onPress={() => navigation.navigate("GoalDetail", { id: goal.id })}
      controls={
        <PillButton look="quiet" label={t("aside.resume")} onPress={resume} />
      }
    />
  );
};

/** The folded row at the end of the Active list. */
const SetAsideGoals = () => {
  const { t } = useLocale();
  const goals = useSelector(selectSetAsideGoals, shallowEqual);
  const [isOpen, setIsOpen] = useState(false);
  if (!goals.length) return null;

  return (
    <>
      <FoldRow
        testID="set-aside-row"
        title={t("aside.list", { total: goals.length })}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && goals.map((goal) => <SetAsideRow key={goal.id} goal={goal} />)}
    </>
  );
};

export default SetAsideGoals;

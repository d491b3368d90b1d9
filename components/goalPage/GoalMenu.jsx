import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { startAgain } from "../../redux/thunks/goals";
import { resumeGoal, setAside } from "../../redux/thunks/pauses";
import { yearOf } from "../../rules/days";
import { isSetAside, setAsideSince } from "../../rules/pauses";
import { isCompleted } from "../../rules/progress";
import { canStartAgain } from "../../rules/startAgain";
import { useEffort } from "../goals/useEffort";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import LinkRow from "../ui/LinkRow";

/**
 * A set-aside goal has this row in place of today's note. The two rows have the same height, so
 * nothing moves when a check-in resumes the goal.
 */
export const Resume = ({ goal }) => {
  const { t } = useLocale();
  const resume = useAction(() => resumeGoal(goal), { about: goal.title });
  return (
    <LinkRow
      testID="resume"
      icon="play-outline"
      title={t("aside.resume")}
      titleLines={1}
      isAction
      onPress={resume}
    />
  );
};

export const StartAgain = ({ goal }) => {
  const navigation = useNavigation();
  const { say } = useLocale();
  const year = useSelector(
    ({ records, today }) =>
      canStartAgain(records, goal, today) && yearOf(today),
  );
  const start = useAction(() => startAgain(goal), {
    about: goal.title,
    onDone: () => navigation.popTo("Tabs", { screen: "goals" }),
  });
  return (
    year && (
      <LinkRow
        testID="start-again"
        icon="refresh-outline"
        title={say("again.start", { year })}
        detail={say("again.hint", { year: goal.year })}
        isAction
        onPress={start}
      />
    )
  );
};

/** The rows that end a goal's page. */
const GoalMenu = ({ goal }) => {
  const navigation = useNavigation();
  const { t, say } = useLocale();
  const { id } = goal;
  const hasCheckIns = useEffort(goal).checkIns !== 0;
  const run = useAction((thunkOf) => thunkOf(goal), { about: goal.title });
  const aside = isSetAside(goal)
    ? {
        testID: "resume-below",
        icon: "play-outline",
        title: t("aside.resume"),
        detail: say("aside.since", { day: setAsideSince(goal) }),
        onPress: () => run(resumeGoal),
      }
    : {
        testID: "set-aside",
        icon: "archive-outline",
        title: t("aside.action"),
        detail: t("aside.hint"),
        onPress: () => run(setAside),
      };
  const rows = [
    hasCheckIns && {
      testID: "all-check-ins",
      icon: "list-outline",
      title: t("history.all"),
      onPress: () => navigation.navigate("CheckInHistory", { id }),
    },
    {
      testID: "mark-achievement",
      icon: "star-outline",
      title: t("milestone.mark"),
      onPress: () => navigation.navigate("AchievementForm", { goalId: id }),
    },
    !isCompleted(goal) &&
      !isSetAside(goal) && {
        testID: "time-off",
        icon: "pause-outline",
        title: t("pauseKinds.time_off"),
        onPress: () => navigation.navigate("TimeOffForm", { id }),
      },
    !isCompleted(goal) && { ...aside, isAction: true },
  ];
  return rows.map((row) => row && <LinkRow key={row.testID} {...row} />);
};

export default GoalMenu;

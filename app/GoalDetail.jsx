import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useDelete } from "../components/dialogs/questions";
import Celebration from "../components/goals/Celebration";
import CheckInButton from "../components/goals/CheckInButton";
import GoalBody from "../components/goals/GoalBody";
import { useCompletion } from "../components/goals/useCompletion";
import { useRouteGoal } from "../components/goals/useRouteGoal";
import { useRevealInput } from "../components/hooks/useRevealInput";
import { useLocale } from "../components/providers/contexts";
import IconButton from "../components/ui/IconButton";
import { layout } from "../components/ui/layout";
import PillButton from "../components/ui/PillButton";
import Screen from "../components/ui/Screen";
import { deleteGoal } from "../redux/thunks/goals";
import { isCompleted } from "../rules/progress";

const GoalPage = ({ goal }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const scroller = useRevealInput();
  const { complete, offer, stay, isCelebrating } = useCompletion(
    goal,
    scroller,
  );
  const remove = useDelete(() => deleteGoal(goal), { about: goal.title });
  const askToDelete = () =>
    remove({
      title: t("goal.deleteTitle"),
      subject: goal.title,
      body: t("goal.deleteBody"),
    });

  return (
    <View
      style={layout.fill}
      onStartShouldSetResponderCapture={stay}
      onWheel={stay}
      onKeyDownCapture={stay}
    >
      <Screen
        title={goal.title}
        actions={
          <>
            <IconButton
              testID="edit-goal"
              icon="create-outline"
              label={t("goal.edit")}
              onPress={() => navigation.navigate("GoalForm", { id: goal.id })}
            />
            <IconButton
              testID="delete"
              icon="trash-outline"
              label={t("goal.delete")}
              onPress={askToDelete}
            />
          </>
        }
        footer={
          !isCompleted(goal) && (
            <>
              <CheckInButton goal={goal} />
              <PillButton
                testID="mark-complete"
                look="soft"
                label={t("completion.mark")}
                onPress={complete}
                style={layout.fill}
              />
            </>
          )
        }
      >
        <GoalBody goal={goal} scroller={scroller} onAllDone={offer} />
      </Screen>
      {isCelebrating && <Celebration />}
    </View>
  );
};

const GoalDetail = () => {
  const goal = useRouteGoal();
  return goal && <GoalPage goal={goal} />;
};

export default GoalDetail;

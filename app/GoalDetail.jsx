import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStore } from "react-redux";
import { useDelete } from "../components/dialogs/questions";
import Celebration from "../components/goalPage/Celebration";
import GoalBody from "../components/goalPage/GoalBody";
import { useCelebration } from "../components/goalPage/useCelebration";
import { useRouteGoal } from "../components/goalPage/useRouteGoal";
import { useCheckIn } from "../components/goals/useCheckIn";
import { useComplete } from "../components/goals/useComplete";
import { useEffort } from "../components/goals/useEffort";
import { useGoalName } from "../components/goals/useGoalName";
import { useRevealInput } from "../components/forms/useRevealInput";
import { useLocale } from "../components/providers/contexts";
import IconButton from "../components/ui/IconButton";
import { layout } from "../components/ui/layout";
import PillButton from "../components/ui/PillButton";
import Screen from "../components/ui/Screen";
import { deleteGoal } from "../redux/thunks/goals";
import { takesAmounts } from "../rules/measure";
import { isCompleted } from "../rules/progress";
import { goalWithHistory, whileUnchanged } from "../rules/undo";

/** A longer title might be cut short in the header, so it heads the page instead. */
const HEADER_CHARS = 24;

const CheckInButton = ({ goal }) => {
  const { t } = useLocale();
  const { toggle } = useCheckIn(goal, { isOnGoalPage: true });
  const look = useEffort(goal).isChecked
    ? {
        look: "soft",
        icon: "checkmark-circle",
        label: t("checkIn.doneToday"),
        accessibilityHint: t(
          takesAmounts(goal) ? "count.amount" : "checkIn.undoHint",
        ),
      }
    : { label: t("checkIn.today") };
  return (
    <PillButton
      testID="check-in-today"
      onPress={() => toggle()}
      style={layout.fill}
      {...look}
    />
  );
};

const GoalPage = ({ goal }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const store = useStore();
  const scroller = useRevealInput();
  const complete = useComplete(goal, navigation);
  const { stay, isCelebrating } = useCelebration(goal);
  const isActive = !isCompleted(goal);
  const name = useGoalName(goal);
  const isTitleInHeader = isActive && name.length <= HEADER_CHARS;
  const remove = useDelete(() => deleteGoal(goal), { about: goal.title });
  const askToDelete = () =>
    remove({
      title: t("goal.deleteTitle"),
      subject: name,
      body: t("goal.deleteBody"),
      stillHolds: whileUnchanged(
        (records) => goalWithHistory(records, goal.id),
        store.getState().records,
      ),
    });

  return (
    <View
      style={layout.fill}
      onStartShouldSetResponderCapture={stay}
      onWheel={stay}
      onKeyDownCapture={stay}
    >
      <Screen
        title={isTitleInHeader && name}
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
          isActive && (
            <>
              <CheckInButton goal={goal} />
              <PillButton
                testID="mark-complete"
                look="quiet"
                icon="star-outline"
                label={t("completion.mark")}
                onPress={complete}
                style={layout.aside}
              />
            </>
          )
        }
      >
        <GoalBody
          goal={goal}
          name={!isTitleInHeader && name}
          scroller={scroller}
        />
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

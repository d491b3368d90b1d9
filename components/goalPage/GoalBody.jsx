import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectSubGoals } from "../../redux/selectors/goals";
import { selectPercent } from "../../redux/selectors/progress";
import { moveSubGoal } from "../../redux/thunks/subGoals";
import { isCompleted } from "../../rules/progress";
import ProgressRing from "../charts/ProgressRing";
import { useFinishOffer } from "../goals/useFinishOffer";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import FoldRow from "../ui/FoldRow";
import { layout } from "../ui/layout";
import PillButton from "../ui/PillButton";
import SectionTitle from "../ui/SectionTitle";
import SortableList from "../ui/SortableList";
import ActiveTop from "./ActiveTop";
import FinishTop from "./FinishTop";
import GoalHistory from "./GoalHistory";
import GoalMenu, { StartAgain } from "./GoalMenu";
import GoalStory from "./GoalStory";
import SubGoalInput from "./SubGoalInput";
import SubGoalRow from "./SubGoalRow";
import { useFold } from "./useFold";

/** A goal with neither sub-goals nor a count has only this small ring. */
const SmallRing = ({ goal }) => {
  const percent = useSelector((state) => selectPercent(state, goal));
  return <ProgressRing isSmall percent={percent} color={goal.color} />;
};

/**
 * A goal's page. The whole page is one list of sub-goals, with the rest in its header and footer,
 * so that hundreds of sub-goals can be scrolled and dragged.
 */
const GoalBody = ({ goal, name, scroller }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { id: goalId, color } = goal;
  const hasSubGoals = useSelector(
    (state) => selectSubGoals(state, goalId).length > 0,
  );
  // The order of the sections is fixed when the page opens, so that adding a first sub-goal does
  // not move the "Add sub-goal" box.
  const [isHistoryFirst] = useState(!hasSubGoals);
  const isActive = !isCompleted(goal);
  const { shownIds, finished, isOpen, toggle } = useFold(goal);
  const [revealedId, setRevealedId] = useState(null);
  const offerFinish = useFinishOffer(goal);
  const run = useAction((thunk) => thunk, {
    about: goal.title,
    onDone: offerFinish,
  });

  return (
    <SortableList
      ref={scroller}
      ids={shownIds}
      revealedId={revealedId}
      onRevealed={() => setRevealedId(null)}
      onMove={(id, targetId) => run(moveSubGoal({ id, targetId }))}
      renderRow={(id) => (
        <SubGoalRow id={id} color={color} isReadOnly={!isActive} run={run} />
      )}
      initialNumToRender={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
      ListHeaderComponent={
        <>
          {isActive ? (
            <ActiveTop goal={goal} name={name} />
          ) : (
            <FinishTop goal={goal} name={name} />
          )}
          <StartAgain goal={goal} />
          {isHistoryFirst && <GoalHistory goal={goal} />}
          {(isActive || hasSubGoals) && (
            <View style={styles.heading}>
              <SectionTitle style={styles.title}>
                {t("subGoals.title")}
              </SectionTitle>
              {!hasSubGoals && !goal.count && <SmallRing goal={goal} />}
            </View>
          )}
          {finished > 0 && (
            <FoldRow
              testID="finished-sub-goals"
              title={t("subGoals.finished", { total: finished })}
              isOpen={isOpen}
              onPress={toggle}
            />
          )}
        </>
      }
      ListFooterComponent={
        <>
          {isActive && (
            <SubGoalInput
              goalId={goalId}
              onAdded={({ addedId }) => setRevealedId(addedId)}
            >
              <PillButton
                testID="add-several"
                look="quiet"
                label={t("several.title")}
                onPress={() =>
                  navigation.navigate("AddSubGoals", { id: goalId })
                }
                style={styles.several}
              />
            </SubGoalInput>
          )}
          {!isHistoryFirst && <GoalHistory goal={goal} />}
          <GoalStory goal={goal} />
          <GoalMenu goal={goal} />
        </>
      }
    />
  );
};

export default GoalBody;

const styles = StyleSheet.create({
  heading: {
    minHeight: 36,
    marginTop: 8,
    flexDirection: "row",
    alignItems: "center",
  },
  title: { flex: 1 },
  several: { paddingHorizontal: 0 },
});

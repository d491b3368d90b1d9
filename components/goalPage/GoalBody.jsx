import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector, useStore } from "react-redux";
import { selectSubGoals } from "../../redux/selectors/goals";
import { moveSubGoal } from "../../redux/thunks/subGoals";
import { isCompleted } from "../../rules/progress";
import ProgressRing from "../charts/ProgressRing";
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

const FOLDED_FROM = 5;

/** The sub-goals that were finished when the page opened or the goal was completed, if they are many. One ticked since stays where it is. */
const useFold = (goalId, ids, isActive) => {
  const store = useStore();
  const finishedNow = () =>
    new Set(
      selectSubGoals(store.getState(), goalId).flatMap(({ id, done }) =>
        done ? id : [],
      ),
    );
  const foldNow = () => {
    const finished = finishedNow();
    return finished.size >= FOLDED_FROM ? { finished, isOpen: false } : null;
  };
  const [fold, setFold] = useState(foldNow);
  const [wasActive, setWasActive] = useState(isActive);
  if (wasActive !== isActive) {
    setWasActive(isActive);
    setFold(foldNow());
  }
  return {
    fold,
    shownIds:
      fold && !fold.isOpen ? ids.filter((id) => !fold.finished.has(id)) : ids,
    toggle: () => setFold({ finished: finishedNow(), isOpen: !fold.isOpen }),
  };
};

/** A goal's page. It is one list, of sub-goals, so that hundreds of them scroll and drag. */
const GoalBody = ({ goal, showsTitle, scroller, onAllDone }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { id: goalId, color } = goal;
  // Ids alone, so that a tick redraws its own row and the ring, and not the list.
  const ids = useSelector(
    (state) => selectSubGoals(state, goalId).map(({ id }) => id),
    shallowEqual,
  );
  const isPartial = useSelector((state) =>
    state.records.damaged.includes("subGoals"),
  );
  const isActive = !isCompleted(goal);
  const { fold, shownIds, toggle } = useFold(goalId, ids, isActive);
  const [revealed, setRevealed] = useState(null);
  const run = useAction((thunk) => thunk, {
    about: goal.title,
    onDone: (outcome) => outcome?.finished && onAllDone(),
  });

  const hasSteps = ids.length > 0;
  // Sub-goals push the end of the page off the screen. Like rows out of view, it is then drawn afterwards.
  const showsEnd = useDeferredValue(true, shownIds.length < 2);

  return (
    <SortableList
      ref={scroller}
      ids={shownIds}
      revealed={revealed}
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
            <ActiveTop
              goal={goal}
              showsTitle={showsTitle}
              hasSteps={hasSteps}
            />
          ) : (
            <FinishTop goal={goal} />
          )}
          <StartAgain goal={goal} />
          {(isActive || hasSteps) && (
            <View style={styles.heading}>
              <SectionTitle style={styles.title}>
                {t("subGoals.title")}
              </SectionTitle>
              {!hasSteps && (
                <ProgressRing
                  isSmall
                  percent={isPartial ? null : 0}
                  color={color}
                />
              )}
            </View>
          )}
          {fold && (
            <FoldRow
              testID="finished-sub-goals"
              title={t("subGoals.finished", { total: fold.finished.size })}
              isOpen={fold.isOpen}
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
              onAdded={({ addedId }) => setRevealed({ id: addedId })}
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
          <GoalHistory goal={goal} />
          {showsEnd && <GoalStory goalId={goalId} />}
          {showsEnd && <GoalMenu goal={goal} />}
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

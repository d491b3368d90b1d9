// The toasts that offer to star a landmark (see rules/landmarks.js) after a check-in.
import { ownedBy } from "../../rules/goals";
import {
  countLandmark,
  quarterReachedOn,
  streakLandmark,
  streakStands,
} from "../../rules/landmarks";
import { selectIsDamaged } from "../selectors/basics";
import { selectEffort } from "../selectors/checkIns";
import { selectGoal } from "../selectors/goals";
import { selectCountMeasure } from "../selectors/progress";
import { saveAchievement } from "./achievements";

// `streakReached` and `quarterReached` each give null, or a landmark's message, its date and a test
// of whether it still `stands` in a later state.

const streakReached = (stateBefore, state, goal, date) => {
  const landmark = streakLandmark(
    selectEffort(stateBefore, goal),
    selectEffort(state, goal),
    date,
  );
  if (!landmark) return null;
  return {
    message: `inARow.${landmark.unit}`,
    values: { count: landmark.count },
    date: landmark.date,
    stands: (later, laterGoal) =>
      streakStands(selectEffort(later, laterGoal), landmark),
  };
};

const quarterReached = (stateBefore, state, goal) => {
  if (!goal.count) return null;
  const measure = selectCountMeasure(state, goal);
  const landmark = countLandmark(
    selectCountMeasure(stateBefore, goal),
    measure,
  );
  if (!landmark) return null;
  const { quarters, amount, date } = landmark;
  return {
    message: `quarters.${quarters}`,
    values: { quantity: { amount, unit: measure.unit } },
    date,
    stands(later, laterGoal) {
      const laterMeasure = selectCountMeasure(later, laterGoal);
      return (
        laterMeasure?.target === measure.target &&
        laterMeasure.unit === measure.unit &&
        quarterReachedOn(laterMeasure, quarters) === date
      );
    },
  };
};

/** The offers for a saved `checkIn`, given the records `before` it. A toast's own text becomes the milestone's note. */
export const starOffers = ({ goalId, date: checkedOn }, before, getState) => {
  const state = getState();
  if (selectIsDamaged(state, "checkIns")) return [];
  const stateBefore = { ...state, records: before };
  const goal = selectGoal(state, goalId);
  const reached = [
    streakReached(stateBefore, state, goal, checkedOn),
    quarterReached(stateBefore, state, goal),
  ];

  return reached.filter(Boolean).map(({ message, values, date, stands }) => {
    const stillHolds = (records) => {
      const later = { ...getState(), records };
      const laterGoal = selectGoal(later, goalId);
      return Boolean(laterGoal) && stands(later, laterGoal);
    };
    const offer = {
      label: "milestone.star",
      thunkOf: (note) =>
        saveAchievement({ fields: { goalId, date, note } }, stillHolds),
      textsTaken: ownedBy(state.records.achievements, goalId)
        .filter((achievement) => achievement.date === date)
        .map(({ note }) => note),
    };
    return { message, values, offer, stillHolds };
  });
};

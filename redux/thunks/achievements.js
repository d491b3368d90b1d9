import * as rules from "../../rules/achievements";
import { yearOf } from "../../rules/days";
import { requireGoal } from "../../rules/goals";
import { celebrated, toastShown } from "../slices/feedback";
import { perform } from "./perform";

const reopen = ({ id }, offersUndo) => {
  let completedAt;
  const rule = (records, input, moment) => {
    ({ completedAt } = requireGoal(records, id));
    return rules.reopenGoal(records, input, moment);
  };
  const after = ({ put, remove }, { dispatch, getState }) => {
    const { year } = put.goals[0];
    const earlier = { completedAt, star: remove.achievements[0] };
    dispatch(
      toastShown({
        message:
          year === yearOf(getState().today)
            ? "completion.reopened"
            : "completion.reopenedIn",
        values: { year },
        undo: offersUndo
          ? perform(rules.completeGoal, { id, earlier })
          : undefined,
      }),
    );
  };
  return perform(rule, { id }, { after });
};

export const reopenGoal = (input) => reopen(input, true);

export const completeGoal = ({ id }, onCompleted) =>
  perform(
    rules.completeGoal,
    { id },
    {
      after: (_, { dispatch, haptics }) => {
        haptics.success();
        dispatch(celebrated());
        // The toast after this Undo has none of its own, or a double tap would cancel itself out.
        dispatch(
          toastShown({
            message: "completion.celebration",
            undo: reopen({ id }, false),
          }),
        );
        onCompleted?.();
      },
    },
  );

export const saveMilestone = (input) =>
  perform(rules.saveMilestone, input, {
    after: (_, { dispatch, haptics }) => {
      haptics.success();
      dispatch(toastShown({ message: "milestone.saved" }));
    },
  });

export const deleteMilestone = (input) => perform(rules.deleteMilestone, input);

import { newFinishReason, newLandmarks } from "../../rules/news";

/**
 * The outcome of a check-in or a tick (`step`, with its `goalId` and `date`). The first of `toasts`
 * is the one shown, with its button. The others, and any new landmarks, become its `moreLines`.
 * `finished` is the reason, if there is a new one, to ask "Mark goal complete?".
 */
export const progressOutcome = (step, toasts, tools) => {
  const { before, saved, context, titleOf } = tools;
  const [first, ...moreLines] = [
    ...toasts,
    ...newLandmarks(before, saved, step, context),
  ];
  return {
    toast: first && { ...first, moreLines, about: titleOf(step.goalId) },
    finished: newFinishReason(before, saved, step.goalId, context.today),
  };
};

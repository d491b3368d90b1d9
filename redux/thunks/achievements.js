import * as rules from "../../rules/achievements";
import { yearOf } from "../../rules/days";
import { requireGoal } from "../../rules/goals";
import { perform } from "./perform";

export const completeGoal = ({ id }) =>
  perform(
    rules.completeGoal,
    { id },
    {
      after: (_, { before, haptics, titleOf }) => {
        haptics.success();
        const { setAsideOn } = requireGoal(before, id);
        const undo = perform(rules.reopenGoal, { id, setAsideOn });
        return {
          toast: {
            message: "completion.celebration",
            about: titleOf(id),
            undo,
          },
        };
      },
    },
  );

export const reopenGoal = ({ id }) =>
  perform(
    rules.reopenGoal,
    { id },
    {
      after: ({ remove }, { before, getState }) => {
        const { title, year, completedAt } = requireGoal(before, id);
        const earlier = { completedAt, star: remove.achievements[0] };
        const isThisYears = year === yearOf(getState().today);
        return {
          toast: {
            message: isThisYears
              ? "completion.reopened"
              : "completion.reopenedIn",
            values: { year },
            about: title,
            undo: perform(rules.completeGoal, { id, earlier }),
          },
        };
      },
    },
  );

export const saveAchievement = (input) =>
  perform(rules.saveAchievement, input, {
    after: ({ put }, { haptics, titleOf }) => {
      haptics.success();
      const about = titleOf(put.achievements[0].goalId);
      return { toast: { message: "milestone.saved", about } };
    },
  });

export const deleteMilestone = (input) => perform(rules.deleteMilestone, input);

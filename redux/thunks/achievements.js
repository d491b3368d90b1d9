import * as rules from "../../rules/achievements";
import { yearOf } from "../../rules/days";
import { requireGoal } from "../../rules/goals";
import { isSetAside } from "../../rules/pauses";
import { perform } from "./perform";

export const completeGoal = ({ id }) => {
  const after = ({ put }, { before, haptics, titleOf, withUndo }) => {
    haptics.success();
    const message = isSetAside(requireGoal(before, id))
      ? "completion.celebrationResumed"
      : "completion.celebration";
    return {
      toast: withUndo({ message, about: titleOf(id) }),
      completionId: put.achievements[0].id,
    };
  };
  return perform(rules.completeGoal, { id }, { after });
};

export const reopenGoal = ({ id }) => {
  const after = ({ put }, { getState, withUndo }) => {
    const [{ title, year }] = put.goals;
    const message =
      year === yearOf(getState().today)
        ? "completion.reopened"
        : "completion.reopenedIn";
    return { toast: withUndo({ message, values: { year }, about: title }) };
  };
  return perform(rules.reopenGoal, { id }, { after });
};

export const saveAchievement = (input) => {
  const after = ({ put }, { haptics, titleOf }) => {
    haptics.success();
    const about = titleOf(put.achievements[0].goalId);
    return { toast: { message: "milestone.saved", about } };
  };
  return perform(rules.saveAchievement, input, { after });
};

export const deleteAchievement = (input) =>
  perform(rules.deleteAchievement, input);

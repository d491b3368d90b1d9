import { isCompletion } from "./achievements";
import { firstLine } from "./diary";
import { ownedBy } from "./goals";
import { newestFirst } from "./lists";
import { finishedSteps } from "./progress";

/** "Along the way": what happened to a goal, newest first, as { kind, id, date, text }. `checkIns` and `subGoals` are its own. */
export const storyOf = (
  goalId,
  { achievements, subGoals, checkIns, diary },
) => {
  const told = (kind, records, textOf) =>
    records.map((it) => ({ kind, id: it.id, date: it.date, text: textOf(it) }));
  const stars = ownedBy(achievements, goalId);
  const noteOf = ({ note }) => note;
  return newestFirst([
    ...told("completion", stars.filter(isCompletion), noteOf),
    ...told(
      "milestone",
      stars.filter((star) => !isCompletion(star)),
      noteOf,
    ),
    ...told("subGoal", finishedSteps(subGoals).reverse(), ({ title }) => title),
    ...told("note", checkIns.filter(noteOf), noteOf),
    ...told(
      "entry",
      diary.filter(({ goalIds }) => goalIds.includes(goalId)),
      ({ text }) => firstLine(text),
    ),
  ]);
};

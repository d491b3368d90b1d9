import { isCompletion } from "./achievements";
import { dayFromNumber, yearOf } from "./days";
import { firstLine } from "./diary";
import { ownedBy } from "./goals";
import { newestFirst } from "./lists";
import { pausesOf } from "./pauses";
import { finishedSubGoals, isCompleted } from "./progress";
import { rhythmsOf } from "./rhythms";

const eventsOf = (kind, records, textOf) =>
  records.map((record) => ({
    kind,
    id: record.id,
    date: record.date,
    text: textOf(record),
    record,
  }));

const noteOf = ({ note }) => note;

/**
 * "Along the way": what happened to a goal, newest first, as { kind, id, date, text, record }.
 * `checkIns`, `subGoals` and `landmarks` are the goal's own. A change of rhythm also has the
 * `previous` one.
 */
export const storyOf = (goal, records) => {
  const { achievements, landmarks = [], subGoals, checkIns, diary } = records;
  const own = ownedBy(achievements, goal.id);
  const entries = diary.filter(({ goalIds }) => goalIds.includes(goal.id));
  const rhythms = rhythmsOf(goal);
  return newestFirst([
    ...eventsOf("completion", own.filter(isCompletion), noteOf),
    ...eventsOf(
      "milestone",
      own.filter((achievement) => !isCompletion(achievement)),
      noteOf,
    ),
    ...eventsOf("landmark", landmarks, () => null),
    ...eventsOf(
      "subGoal",
      finishedSubGoals(subGoals).reverse(),
      ({ title }) => title,
    ),
    ...eventsOf("note", checkIns.filter(noteOf), noteOf),
    ...eventsOf("entry", entries, ({ text }) => firstLine(text)),
    ...pausesOf(goal).map((record) => ({
      kind: "pause",
      id: `${record.kind} ${record.from} ${record.to}`,
      date: record.from,
      record,
    })),
    ...rhythms.slice(1).map((record, index) => ({
      kind: "rhythm",
      id: record.from,
      date: record.from,
      record,
      previous: rhythms[index],
    })),
  ]);
};

/**
 * The years (`min` to `max`) that a goal's map can show, and the `usual` one that it opens on. A
 * completed goal opens on the year in which its history ends, and an active goal on the year of its
 * latest check-in.
 */
export const historyYears = (goal, { days, first, end }, stars) => {
  let latestDay = end;
  while (latestDay > first && !days.has(latestDay)) latestDay -= 1;
  const dates = [
    dayFromNumber(first),
    dayFromNumber(end),
    ...stars.map(({ date }) => date),
  ];
  return {
    min: Math.min(...dates.map(yearOf)),
    max: Math.max(...dates.map(yearOf)),
    usual: yearOf(dayFromNumber(isCompleted(goal) ? end : latestDay)),
  };
};

// Whether a whole set of records holds together. Restore and Backup judge by the same rules.
import { GOAL_COLORS } from "../constants/choices";
import { completionDays, newCompletion, isCompletion } from "./achievements";
import { isDay, localDayOf, yearOf } from "./days";
import { unlinkedEntries } from "./diary";
import { indexById, nextOrder } from "./lists";
import { isCompleted } from "./progress";
import { Refusal } from "./refusal";
import { faultyField, knownFields, RECORD_LISTS, SHAPES } from "./shapes";

const QUOTED_LENGTH = 60;

/**
 * The value, other than the id, that no two records of a list may share. It is null for a record
 * that has no such value.
 */
const uniqueKeyOf = (list, record) => {
  if (list === "checkIns") return record.date + record.goalId;
  if (list === "diary") return record.date;
  if (list === "achievements" && isCompletion(record)) return record.goalId;
  return null;
};

const shapeProblem = (list, record) => {
  if (record === null || typeof record !== "object")
    return { reason: "backupRecord" };
  const field = faultyField(list, record);
  if (!field) return null;
  const { reason } = SHAPES[list][field](record[field]);
  if (reason === "outOfOrder") return { reason: "backupOrder", field };
  return { reason: "backupRecord", field };
};

const completesActiveGoal = (achievement, goals) => {
  const goal = goals.get(achievement.goalId);
  return isCompletion(achievement) && goal !== undefined && !isCompleted(goal);
};

const refersToMissingGoal = (list, record, goals) => {
  if (list === "goals") return false;
  if (list === "diary") return record.goalIds.some((id) => !goals.has(id));
  return Boolean(record.goalId) && !goals.has(record.goalId);
};

/** Returns a function that takes a list's records one by one, and gives each one's problem or null. */
const createListCheck = (list, goals) => {
  const ids = new Set();
  const keys = new Set();
  return (record) => {
    const problem = shapeProblem(list, record);
    if (problem) return problem;
    const key = uniqueKeyOf(list, record);
    if (ids.has(record.id) || keys.has(key)) return { reason: "backupRepeat" };
    if (list === "achievements" && completesActiveGoal(record, goals))
      return { reason: "backupRecord", field: "type" };
    ids.add(record.id);
    if (key) keys.add(key);
    if (refersToMissingGoal(list, record, goals))
      return { reason: "backupReference" };
    return null;
  };
};

/** Calls `onProblem({ reason, field, list, index })` for each record that Restore would refuse. */
const findProblems = (lists, onProblem) => {
  const validGoals = new Map();
  for (const list of RECORD_LISTS) {
    const problemOf = createListCheck(list, validGoals);
    lists[list].forEach((record, index) => {
      const problem = problemOf(record);
      if (problem) onProblem({ ...problem, list, index });
      else if (list === "goals") validGoals.set(record.id, record);
    });
  }
};

/** The words by which a person knows a record: its title, the start of its text, or its goal's title. */
const titleOf = (record, goals) => {
  const goal = goals.find((it) => it?.id && it.id === record.goalId);
  const words = [record.title, record.text, goal?.title].find(
    (text) => typeof text === "string" && text.trim() !== "",
  );
  if (!words) return null;
  // One code point can add two to a string's length.
  const start = [...words.trim().slice(0, 2 * QUOTED_LENGTH + 1)];
  const quoted = start.slice(0, QUOTED_LENGTH).join("").replace(/\s+/g, " ");
  return start.length > QUOTED_LENGTH ? `${quoted}…` : quoted;
};

/** The refusal names the record by its `number` in its `list`, and by its `title` and `day` where it has them. */
export const recordRefusal = ({ reason, field, list, index }, lists) => {
  const record = lists[list][index] ?? {};
  return new Refusal(reason, {
    list,
    number: index + 1,
    title: titleOf(record, lists.goals),
    day: isDay(record.date) ? record.date : null,
    field,
  });
};

const missingCompletions = ({ goals, achievements }, newId) => {
  const completions = completionDays(achievements);
  return goals
    .filter((goal) => isCompleted(goal) && !completions.has(goal.id))
    .map(({ id, completedAt, updatedAt }) =>
      newCompletion(newId(), id, localDayOf(completedAt ?? updatedAt)),
    );
};

/** Returns the records of a backup, or throws a Refusal that names the first one at fault. */
export const checkedRecords = (data, newId) => {
  findProblems(data, (problem) => {
    throw recordRefusal(problem, data);
  });
  const field = faultyField("settings", data.settings);
  if (field) throw new Refusal("backupPart", { where: "settings", field });

  const records = { settings: knownFields("settings", data.settings) };
  for (const list of RECORD_LISTS)
    records[list] = data[list].map((record) => knownFields(list, record));
  for (const goal of records.goals) goal.category ??= "other";
  const completions = missingCompletions(records, newId);
  return { ...records, achievements: records.achievements.concat(completions) };
};

/** The stored records that Restore would refuse. A record whose goal is lost is valid: `missingRecords` gives it a goal. */
export const invalidRecords = (lists) => {
  const invalid = new Set();
  findProblems(lists, ({ reason, list, index }) => {
    if (reason !== "backupReference") invalid.add(lists[list][index]);
  });
  return invalid;
};

/** Whether there is any record, or any damaged text, to put in a backup. */
export const hasRecords = (lists) =>
  [...RECORD_LISTS, "unreadable"].some((list) => lists[list].length > 0);

const lostGoalIds = (lists) => {
  const goals = indexById(lists.goals);
  const lost = new Set();
  for (const list of RECORD_LISTS) {
    for (const { goalId } of lists[list])
      if (goalId && !goals.has(goalId)) lost.add(goalId);
  }
  return [...lost];
};

/**
 * The records to add after a page is lost: a goal named `title` for each lost goal that still has
 * records, and an achievement for each completed goal that has none.
 */
export const missingRecords = (lists, { title, today, now, newId }) => {
  const completions = completionDays(lists.achievements);
  const firstOrder = nextOrder(lists.goals);
  return {
    goals: lostGoalIds(lists).map((id, index) => ({
      id,
      year: yearOf(today),
      title,
      category: "other",
      color: GOAL_COLORS.grey,
      status: completions.has(id) ? "completed" : "active",
      order: firstOrder + index,
      createdAt: now,
      updatedAt: now,
    })),
    achievements: missingCompletions(lists, newId),
  };
};

/** Makes valid records hold together, by adding the missing ones and dropping diary links to deleted goals. */
export const restorableRecords = (lists, context) => {
  const added = missingRecords(lists, context);
  const goals = lists.goals.concat(added.goals);
  const unlinked = indexById(unlinkedEntries(lists.diary, goals));
  return {
    ...lists,
    goals,
    achievements: lists.achievements.concat(added.achievements),
    diary: lists.diary.map((entry) => unlinked.get(entry.id) ?? entry),
  };
};

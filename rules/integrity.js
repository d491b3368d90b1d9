// Whether a whole set of records holds together, for Restore and Backup.
import { GOAL_COLORS } from "../constants/choices";
import { completionDays, completionStar, isCompletion } from "./achievements";
import { localDayOf, yearOf } from "./days";
import { unlinkedEntries } from "./diary";
import { indexById, nextOrder } from "./lists";
import { isCompleted } from "./progress";
import { Refusal } from "./refusal";
import { SHAPES } from "./validation";

export const RECORD_LISTS = [
  "goals",
  "subGoals",
  "checkIns",
  "achievements",
  "diary",
];

/** Beside its id, what no two records of a list may share. */
const UNIQUE_KEY = {
  checkIns: ({ date, goalId }) => date + goalId,
  achievements: (star) => (isCompletion(star) ? star.goalId : null),
  diary: ({ date }) => date,
};

const refuse = (reason, list, index, record) => {
  const id =
    typeof record?.id === "string" ? ` "${record.id.slice(0, 40)}"` : "";
  return (field) => {
    const path = [index === undefined ? list : `${list}[${index}]`, field]
      .filter(Boolean)
      .join(".");
    throw new Refusal(reason, { where: path + id });
  };
};

/** The record's known fields, untouched. */
const readRecord = (raw, rules, list, index) => {
  if (raw === null || typeof raw !== "object")
    refuse("backupRecord", list, index)();
  const record = {};
  for (const [field, rule] of rules) {
    const value = raw[field];
    if (rule(value)) refuse("backupRecord", list, index, raw)(field);
    if (value !== undefined) record[field] = value;
  }
  return record;
};

const readList = (data, list) => {
  if (!Array.isArray(data[list])) refuse("backupRecord", list)();
  const rules = Object.entries(SHAPES[list]);
  const [ids, keys] = [new Set(), new Set()];
  return data[list].map((raw, index) => {
    const record = readRecord(raw, rules, list, index);
    const key = UNIQUE_KEY[list]?.(record);
    if (ids.has(record.id) || keys.has(key))
      refuse("backupRepeat", list, index, record)();
    ids.add(record.id);
    if (key) keys.add(key);
    return record;
  });
};

const requireReferences = (records) => {
  const goals = indexById(records.goals);
  for (const list of RECORD_LISTS) {
    records[list].forEach((record, index) => {
      const isBroken = record.goalIds
        ? !record.goalIds.every((id) => goals.has(id))
        : record.goalId && !goals.has(record.goalId);
      if (isBroken) refuse("backupReference", list, index, record)();
      if (
        isCompletion(record) &&
        record.goalId &&
        !isCompleted(goals.get(record.goalId))
      ) {
        refuse("backupRecord", list, index, record)("type");
      }
    });
  }
};

/** The records of a backup, or a Refusal that names the first one at fault. */
export const checkedRecords = (data, newId) => {
  const records = Object.fromEntries(
    RECORD_LISTS.map((list) => [list, readList(data, list)]),
  );
  requireReferences(records);
  const starred = completionDays(records.achievements);
  for (const goal of records.goals) {
    goal.category ??= "other";
    if (isCompleted(goal) && !starred.has(goal.id)) {
      records.achievements.push(
        completionStar(
          newId(),
          goal.id,
          localDayOf(goal.completedAt ?? goal.updatedAt),
        ),
      );
    }
  }
  return {
    ...records,
    settings: readRecord(
      data.settings,
      Object.entries(SHAPES.settings),
      "settings",
    ),
  };
};

/**
 * Stored records, made to hold together. Where a goal's page is lost, a goal named
 * `title` stands in for it, so that its history can still be restored.
 */
export const restorableRecords = (records, { title, today, now }) => {
  const goals = indexById(records.goals);
  const starred = completionDays(records.achievements);
  let order = nextOrder(records.goals);
  for (const { goalId: id } of [
    ...records.subGoals,
    ...records.checkIns,
    ...records.achievements,
  ]) {
    if (!id || goals.has(id)) continue;
    goals.set(id, {
      id,
      year: yearOf(today),
      title,
      category: "other",
      color: GOAL_COLORS.grey,
      status: starred.has(id) ? "completed" : "active",
      order: order++,
      createdAt: now,
      updatedAt: now,
    });
  }
  const whole = { ...records, goals: [...goals.values()] };
  const unlinked = indexById(unlinkedEntries(records.diary, whole.goals));
  return {
    ...whole,
    diary: records.diary.map((entry) => unlinked.get(entry.id) ?? entry),
  };
};

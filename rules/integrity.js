// Whether a whole set of records holds together. Restore and Backup judge by the same rules.
import { GOAL_COLORS } from "../constants/choices";
import { completionDays, completionStar, isCompletion } from "./achievements";
import { localDayOf, yearOf } from "./days";
import { unlinkedEntries } from "./diary";
import { indexById, nextOrder } from "./lists";
import { isCompleted } from "./progress";
import { Refusal } from "./refusal";
import { faultyField, knownFields, RECORD_LISTS } from "./shapes";

/** Beside its id, what no two records of a list may share. */
const UNIQUE_KEY = {
  checkIns: ({ date, goalId }) => date + goalId,
  achievements: (star) => (isCompletion(star) ? star.goalId : null),
  diary: ({ date }) => date,
};

const goalIdsOf = (list, record) => {
  if (list === "diary") return record.goalIds;
  return list !== "goals" && record.goalId ? [record.goalId] : [];
};

/** Calls `onFault({ reason, list, index, record, field })` for each record that Restore would refuse. */
const findFaults = (lists, onFault) => {
  const goals = new Map();
  for (const list of RECORD_LISTS) {
    const [ids, keys] = [new Set(), new Set()];
    lists[list].forEach((record, index) => {
      const fault = (reason, field) =>
        onFault({ reason, list, index, record, field });
      if (record === null || typeof record !== "object")
        return fault("backupRecord");
      const field = faultyField(list, record);
      if (field) return fault("backupRecord", field);
      const key = UNIQUE_KEY[list]?.(record);
      if (ids.has(record.id) || keys.has(key)) return fault("backupRepeat");
      const owner = goals.get(record.goalId);
      if (
        list === "achievements" &&
        isCompletion(record) &&
        owner &&
        !isCompleted(owner)
      )
        return fault("backupRecord", "type");
      ids.add(record.id);
      if (key) keys.add(key);
      if (list === "goals") goals.set(record.id, record);
      if (!goalIdsOf(list, record).every((id) => goals.has(id)))
        fault("backupReference");
    });
  }
};

const refuse = ({ reason, list, index, record, field }) => {
  const place = index === undefined ? list : `${list}[${index}]`;
  const id =
    typeof record?.id === "string" ? ` "${record.id.slice(0, 40)}"` : "";
  throw new Refusal(reason, { where: place + (field ? `.${field}` : "") + id });
};

const missingStars = ({ goals, achievements }, newId) => {
  const starred = completionDays(achievements);
  return goals
    .filter((goal) => isCompleted(goal) && !starred.has(goal.id))
    .map(({ id, completedAt, updatedAt }) =>
      completionStar(newId(), id, localDayOf(completedAt ?? updatedAt)),
    );
};

/** The records of a backup, or a Refusal that names the first one at fault. */
export const checkedRecords = (data, newId) => {
  const list = RECORD_LISTS.find((name) => !Array.isArray(data[name]));
  if (list) refuse({ reason: "backupRecord", list });
  findFaults(data, refuse);
  const field = faultyField("settings", data.settings);
  if (field) refuse({ reason: "backupRecord", list: "settings", field });

  const records = { settings: knownFields("settings", data.settings) };
  for (const name of RECORD_LISTS)
    records[name] = data[name].map((record) => knownFields(name, record));
  for (const goal of records.goals) goal.category ??= "other";
  records.achievements = records.achievements.concat(
    missingStars(records, newId),
  );
  return records;
};

/** The stored records that no file could hold. One whose goal is lost is not among them: see `standIns`. */
export const unsoundRecords = (lists) => {
  const unsound = new Set();
  findFaults(lists, ({ reason, record }) => {
    if (reason !== "backupReference") unsound.add(record);
  });
  return unsound;
};

/** What sound records lack after a page is lost: a goal named `title` for each history without one, and completion stars. */
export const standIns = (lists, { title, today, now, newId }) => {
  const known = indexById(lists.goals);
  const starred = completionDays(lists.achievements);
  const lost = new Set();
  for (const list of RECORD_LISTS)
    for (const { goalId } of lists[list])
      if (goalId && !known.has(goalId)) lost.add(goalId);
  const first = nextOrder(lists.goals);
  return {
    goals: [...lost].map((id, index) => ({
      id,
      year: yearOf(today),
      title,
      category: "other",
      color: GOAL_COLORS.grey,
      status: starred.has(id) ? "completed" : "active",
      order: first + index,
      createdAt: now,
      updatedAt: now,
    })),
    achievements: missingStars(lists, newId),
  };
};

/** Sound records, made to hold together. */
export const restorableRecords = (lists, context) => {
  const added = standIns(lists, context);
  const goals = lists.goals.concat(added.goals);
  const unlinked = indexById(unlinkedEntries(lists.diary, goals));
  return {
    ...lists,
    goals,
    achievements: lists.achievements.concat(added.achievements),
    diary: lists.diary.map((entry) => unlinked.get(entry.id) ?? entry),
  };
};

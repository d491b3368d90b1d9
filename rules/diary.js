import { yearOf } from "./days";
import { activeGoals } from "./goals";
import { indexById, inOrder } from "./lists";
import { Refusal } from "./refusal";
import { fieldProblems, refuseAny } from "./validation";

export const entryOn = (diary, date) =>
  diary.find((entry) => entry.date === date);

export const entryProblems = (diary, id, fields) => {
  const rival = entryOn(diary, fields.date);
  return {
    ...fieldProblems("diary", fields),
    ...(rival && rival.id !== id && { date: { reason: "dateTaken" } }),
  };
};

/** `openedText` is the entry's text when the editor opened. Text written since, in another tab, is not written over. */
export const saveEntry = (
  records,
  { id, fields, openedText },
  { now, newId },
) => {
  const stored = records.diary.find((entry) => entry.id === id);
  if (stored && stored.text !== openedText) throw new Refusal("entryChanged");
  refuseAny(entryProblems(records.diary, id, fields));
  const goals = indexById(records.goals);
  const entry = {
    ...(stored ?? {
      id: newId(),
      createdAt: now,
    }),
    ...fields,
    text: fields.text.trim(),
    goalIds: fields.goalIds.filter((goalId) => goals.has(goalId)),
    updatedAt: now,
  };
  return { put: { diary: [entry] } };
};

export const deleteEntry = (records, { id }) => ({
  remove: { diary: records.diary.filter((entry) => entry.id === id) },
});

/**
 * The entries that link a deleted goal, without those links. A link counts only
 * while its goal exists, so a delete is whole without touching the diary. Rewriting
 * every linked entry in the same change would not fit in a nearly full store.
 */
export const unlinkedEntries = (diary, goals) => {
  const known = indexById(goals);
  return diary
    .filter(({ goalIds }) => !goalIds.every((id) => known.has(id)))
    .map((entry) => ({
      ...entry,
      goalIds: entry.goalIds.filter((id) => known.has(id)),
    }));
};

/** The goals of the entry's year, those on today's Active list, and any that it links already. */
export const linkableGoals = (records, date, linkedIds, today) => {
  const offered = new Set([
    ...linkedIds,
    ...activeGoals(records, yearOf(today), today).map(({ id }) => id),
  ]);
  return inOrder(
    records.goals.filter(
      ({ id, year }) => year === yearOf(date) || offered.has(id),
    ),
  );
};

export const firstLine = (text) =>
  text
    .trimStart()
    .slice(0, 200)
    .split(/[\r\n]/)[0];

// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel.
const ACCENTS =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u0640\u064B-\u065F\u0670]/g;
const PLAIN_LETTERS = {
  ı: "i",
  ß: "ss",
  ς: "σ",
  ø: "o",
  ł: "l",
  đ: "d",
  œ: "oe",
  æ: "ae",
  "’": "'",
};

/** Text as search compares it: without case or accents. */
export const searchForm = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(/[ıßςøłđœæ’]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize("NFC");

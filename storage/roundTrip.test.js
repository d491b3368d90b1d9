import * as fc from "fast-check";
import { CATEGORIES, THEMES } from "../constants/choices";
import { addDays } from "../rules/days";
import { restorableRecords } from "../rules/integrity";
import {
  checkIn,
  entry,
  goal,
  NOW,
  readBack,
  records,
  sorted,
  star,
  storeWith,
  subGoal,
  TODAY,
} from "../testing/records";
import { readBackup, writeBackup } from "./backupFile";

const read = (text) => readBackup(Buffer.from(text)).records;

const text = (maxLength) =>
  fc
    .string({ unit: "binary", maxLength: maxLength - 1 })
    .map((tail) => `${tail}x`);
const anyRecords = fc
  .record({
    goals: fc.uniqueArray(
      fc.record({
        id: fc.oneof(
          text(12),
          fc.constantFrom("__proto__", "constructor", "0"),
        ),
        title: text(100),
        category: fc.constantFrom(...CATEGORIES),
        days: fc.uniqueArray(fc.integer({ min: -40_000, max: 40_000 })),
        note: fc.option(text(200)),
        isDone: fc.boolean(),
      }),
      { selector: ({ id }) => id },
    ),
    entries: fc.array(text(5000)),
    theme: fc.constantFrom(...THEMES),
  })
  .map(({ goals, entries, theme }) =>
    records({
      goals: goals.map(({ id, title, category, isDone }) =>
        goal(id, { title, category, status: isDone ? "completed" : "active" }),
      ),
      subGoals: goals.map(({ id, title }) => subGoal(id, title)),
      checkIns: goals.flatMap(({ id, days, note }) =>
        days.map((day) => checkIn(id, addDays(TODAY, day), { note })),
      ),
      achievements: goals.map(({ id, isDone }) =>
        star(id, TODAY, isDone && { type: "goal_completed" }),
      ),
      diary: entries.map((body, day) =>
        entry(addDays(TODAY, day), body, {
          goalIds: goals.map(({ id }) => id),
        }),
      ),
      settings: { theme },
    }),
  );

test("store, back up, restore and store again gives back every record", () =>
  fc.assert(
    fc.asyncProperty(anyRecords, async (data) => {
      const stored = await readBack(await storeWith(data));
      const restored = read(
        writeBackup(restorableRecords(stored, { today: TODAY }), NOW),
      );
      expect(await readBack(await storeWith(restored))).toMatchObject({
        ...sorted(data),
        unreadable: [],
        local: [],
        damaged: [],
      });
    }),
    { seed: 2027, numRuns: 60 },
  ));

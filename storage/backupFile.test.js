import * as fc from "fast-check";
import { addDays } from "../rules/days";
import { restorableRecords } from "../rules/integrity";
import { RECORD_LISTS } from "../rules/shapes";
import {
  backupOf,
  checkIn,
  entry,
  goal,
  NOW,
  records,
  star,
  subGoal,
  TODAY,
} from "../testing/records";
import { readBackup, writeBackup } from "./backupFile";

const DATA = {
  goals: [
    goal("a", { title: "Café ☕" }),
    goal("b", { status: "completed", completedAt: NOW }),
  ],
  subGoals: [subGoal("a", "one")],
  checkIns: [checkIn("a", "1970-01-01"), checkIn("a", "2999-12-31")],
  achievements: [
    star("b", TODAY, { type: "goal_completed" }),
    star(null, TODAY, { note: " untrimmed " }),
  ],
  diary: [entry(TODAY, "Line one\r\nLine two", { goalIds: ["a"] })],
};

const read = (file) =>
  readBackup(
    Buffer.isBuffer(file)
      ? file
      : Buffer.from(typeof file === "string" ? file : JSON.stringify(file)),
    () => "new",
  ).records;
const outcomeOf = (file) => {
  try {
    return { records: read(file) };
  } catch ({ reason, values }) {
    return { reason, ...values };
  }
};
const edited = (edit) => {
  const file = JSON.parse(JSON.stringify(backupOf(DATA)));
  edit(file);
  return file;
};

test("a damaged file is refused with a cause, or restored whole", () => {
  const clean = Buffer.from(JSON.stringify(backupOf(DATA)));
  const damage = fc.record({
    at: fc.nat(clean.length - 1),
    cut: fc.oneof(fc.nat(3), fc.nat(clean.length)),
    put: fc.uint8Array({ maxLength: 2 }),
  });
  fc.assert(
    fc.property(damage, ({ at, cut, put }) => {
      const file = Buffer.concat([
        clean.subarray(0, at),
        put,
        clean.subarray(at + cut),
      ]);
      const outcome = outcomeOf(file);
      if (!outcome.records) {
        expect(outcome.reason).toMatch(/^backup/);
        return;
      }
      for (const list of RECORD_LISTS) {
        const ids = JSON.parse(file)[list].map(({ id }) => id);
        expect(outcome.records[list].map(({ id }) => id)).toEqual(
          expect.arrayContaining(ids),
        );
      }
      expect(read(writeBackup(outcome.records, NOW))).toEqual(outcome.records);
    }),
    { seed: 2027, numRuns: 2000 },
  );
});

test("a file that an editor has saved again reads the same", () => {
  const reshaped = (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries([["extra", 1], ...Object.entries(value).reverse()])
      : value;
  const saved = `\uFEFF${JSON.stringify(backupOf(DATA), reshaped, "\t").replaceAll("\n", "\r\n")}\r\n`;
  expect(read(saved)).toEqual(records(DATA));
});

test.each([
  ["an empty file", "", { reason: "backupEmpty" }],
  ["a blank file", "\uFEFF\r\n", { reason: "backupEmpty" }],
  ["a shopping list", "milk, eggs", { reason: "backupNotJson" }],
  ["a stray comma", '{"goals":[],}', { reason: "backupNotJson" }],
  [
    "a legacy encoding",
    Buffer.from(JSON.stringify(backupOf(DATA)), "latin1"),
    { reason: "backupNotText" },
  ],
  ["null", "null", { reason: "backupFormat" }],
  [
    "another format",
    edited((file) => Object.assign(file, { format: "habits" })),
    { reason: "backupFormat" },
  ],
  [
    "a newer version",
    edited((file) => Object.assign(file, { schemaVersion: 99 })),
    { reason: "backupNewer" },
  ],
  [
    "version 0",
    edited((file) => Object.assign(file, { schemaVersion: 0 })),
    { reason: "backupPart", where: "schemaVersion" },
  ],
  [
    "a missing list",
    edited((file) => delete file.diary),
    { reason: "backupPart", where: "diary" },
  ],
  [
    "a null record",
    edited((file) => file.goals.push(null)),
    { reason: "backupRecord", list: "goals", number: 3 },
  ],
  [
    "a blank title",
    edited((file) => Object.assign(file.goals[0], { title: " " })),
    { reason: "backupRecord", number: 1, title: null, field: "title" },
  ],
  [
    "30 February",
    edited((file) => Object.assign(file.checkIns[0], { date: "2027-02-30" })),
    { reason: "backupRecord", title: "Café ☕", day: null, field: "date" },
  ],
  [
    "an unknown theme",
    edited((file) => Object.assign(file.settings, { theme: "pink" })),
    { reason: "backupPart", where: "settings", field: "theme" },
  ],
  [
    "an active goal's completion",
    edited((file) => Object.assign(file.goals[1], { status: "active" })),
    { reason: "backupRecord" },
  ],
  [
    "a pause that ends before it starts",
    edited((file) =>
      Object.assign(file.goals[0], {
        pauses: [{ from: TODAY, to: "2027-01-01" }],
      }),
    ),
    { reason: "backupOrder", title: "Café ☕", field: "pauses" },
  ],
  [
    "an orphan",
    edited((file) => Object.assign(file.subGoals[0], { goalId: "x" })),
    { reason: "backupReference", list: "subGoals", title: "one" },
  ],
  [
    "a dead link",
    edited((file) => file.diary[0].goalIds.push("x")),
    { reason: "backupReference", title: "Line one Line two", day: TODAY },
  ],
  [
    "a repeated id",
    edited((file) => file.goals.push(goal("a"))),
    { reason: "backupRepeat", list: "goals", number: 3, title: "a" },
  ],
  [
    "two check-ins on a day",
    edited((file) => Object.assign(file.checkIns[1], { date: "1970-01-01" })),
    { reason: "backupRepeat" },
  ],
  [
    "two entries on a day",
    edited((file) => file.diary.push(entry(TODAY, "x", { id: "2" }))),
    { reason: "backupRepeat" },
  ],
  [
    "two completions",
    edited((file) =>
      file.achievements.push({ ...file.achievements[0], id: "2" }),
    ),
    { reason: "backupRepeat" },
  ],
])("%s is refused with its cause", (_name, file, refusal) => {
  expect(outcomeOf(file)).toMatchObject(refusal);
});

test("a file that ends at any byte, even within a character, is cut short", () => {
  const file = Buffer.from(JSON.stringify(backupOf(DATA)));
  for (let end = 1; end < file.length; end += 1)
    expect(outcomeOf(file.subarray(0, end)).reason).toBe("backupCutShort");
});

test.each(["[", "[],", '{"a":'])(
  "millions of %s are refused unparsed",
  (piece) => {
    const parse = jest.spyOn(JSON, "parse");
    expect(outcomeOf(piece.repeat(3_000_001)).reason).toBe("backupTooMany");
    expect(parse.mock.calls.length).toBe(0);
    parse.mockRestore();
  },
);

test("brackets that the user typed count towards no limit", () => {
  const text = `"\\${"[".repeat(4998)}`;
  const diary = Array.from({ length: 610 }, (_, day) =>
    entry(addDays(TODAY, day), text),
  );
  expect(read(backupOf({ diary })).diary).toEqual(diary);
});

test("a completed goal that comes with no star gets one on its day", () => {
  expect(
    read(edited((file) => Object.assign(file, { achievements: [] })))
      .achievements,
  ).toMatchObject([{ goalId: "b", type: "goal_completed", date: TODAY }]);
});

test("with the goals lost, a backup still restores their history under stand-in goals", () => {
  const salvaged = restorableRecords(records({ ...DATA, goals: [] }), {
    title: "Recovered",
    today: TODAY,
    now: NOW,
  });
  expect(read(writeBackup(salvaged, NOW))).toMatchObject({
    ...DATA,
    goals: [
      { id: "a", title: "Recovered", status: "active" },
      { id: "b", status: "completed" },
    ],
  });
});

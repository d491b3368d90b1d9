// The fields that format version 4 added, each made invalid in a backup and in a store.
import { readBack, TODAY } from "../testing/records";
import { createStoreStandIn, damage } from "../testing/storeStandIn";
import { readBackup } from "./backupFile";
import BACKUP from "./fixtures/backup-v4.json";
import STORE from "./fixtures/store-v4.json";

const refusalOf = (parts) => {
  try {
    return readBackup(Buffer.from(JSON.stringify({ ...BACKUP, ...parts })));
  } catch ({ reason, values }) {
    return { reason, ...values };
  }
};

const GOAL = { list: "goals", number: 5, title: "Reach 80 kg" };
const SUB_GOAL = { list: "subGoals", number: 3, title: "Call the bank" };
const pause = (kind, to) => ({ from: "2027-06-01", to, kind });

describe.each([
  ["startDate", "2027-02-30", GOAL, "backupRecord"],
  ["weekStart", 7, GOAL, "backupRecord"],
  ["weekStart", "1", GOAL, "backupRecord"],
  ["pauses", [pause("holiday", TODAY)], GOAL, "backupRecord"],
  ["pauses", [pause("time_off", null)], GOAL, "backupRecord"],
  ["pauses", [pause("completed", null)], GOAL, "backupRecord"],
  ["pauses", Array(2).fill(pause("time_off", TODAY)), GOAL, "backupOrder"],
  ["pauses", Array(2).fill(pause("set_aside", null)), GOAL, "backupOrder"],
  ["count", { target: 80, before: 88, kind: "mean" }, GOAL, "backupRecord"],
  ["count", { target: 80, before: 80, kind: "latest" }, GOAL, "backupRecord"],
  ["count", { target: 80, kind: "latest" }, GOAL, "backupRecord"],
  ["count", { target: 0, before: 88 }, GOAL, "backupRecord"],
  ["doneOn", "2027-06-08T12:00:00Z", SUB_GOAL, "backupRecord"],
])("the %s %j", (field, value, named, reason) => {
  const { list, title } = named;
  const spoiled = (records) =>
    records.map((record) =>
      record.title === title ? { ...record, [field]: value } : record,
    );

  test("is refused in a backup, with its record named", () => {
    expect(refusalOf({ [list]: spoiled(BACKUP[list]) })).toMatchObject({
      ...named,
      reason,
      field,
    });
  });

  test("costs a store no other record, and is kept as text", async () => {
    const store = createStoreStandIn();
    await store.multiSet(Object.entries(STORE));
    await damage(store, title, (text) =>
      JSON.stringify(spoiled(JSON.parse(text))),
    );
    const stored = await readBack(store);
    expect(stored.damaged).toEqual([list]);
    expect(stored[list]).toEqual(
      BACKUP[list].filter((record) => record.title !== title),
    );
    expect(stored.checkIns).toHaveLength(BACKUP.checkIns.length);
    expect(JSON.parse(stored.unreadable[0].text)).toMatchObject({
      title,
      [field]: value,
    });
  });
});

test.each([
  [{ date: "9 June" }, { reason: "backupRecord", field: "date" }],
  [{ text: null }, { reason: "backupRecord", field: "text" }],
  [{ mood: 0 }, { reason: "backupRecord", field: "mood" }],
  [{ goalIds: "id-1" }, { reason: "backupRecord", field: "goalIds" }],
  [{ goalIds: ["gone"] }, { reason: "backupReference", day: "2027-06-09" }],
  [
    { date: TODAY, text: "Twice" },
    { reason: "backupRepeat", title: "Twice" },
  ],
])("a draft with %j is refused and named", (fields, refusal) => {
  const drafts = [BACKUP.drafts[0], { ...BACKUP.drafts[1], ...fields }];
  expect(refusalOf({ drafts })).toMatchObject({
    ...refusal,
    list: "drafts",
    number: 2,
  });
});

test("drafts that are not a list of records are refused", () => {
  expect(refusalOf({ drafts: {} })).toEqual({
    reason: "backupPart",
    where: "drafts",
  });
  expect(refusalOf({ drafts: [null] })).toMatchObject({
    reason: "backupRecord",
    number: 1,
  });
});

// What must be in view on a small phone, and not scrolled away or under a toast.
import { addDays } from "../rules/days";
import { backupOf, entry, goal, TODAY } from "../testing/records";
import { browserUser } from "./browserUser";

const user = browserUser();
const pageOptions = { viewport: { width: 360, height: 640 } };

/** Runs in the page. */
const isOnTop = (element) => {
  const { left, right, top, bottom } = element.getBoundingClientRect();
  return [top + 2, bottom - 2].every((y) =>
    element.contains(document.elementFromPoint((left + right) / 2, y)),
  );
};
const isInView = (query) => user.locate(query).evaluate(isOnTop);

test("a search shows its newest match, however far the diary was scrolled", async () => {
  const diary = Array.from({ length: 60 }, (_, ago) =>
    entry(addDays(TODAY, -ago), `Run ${ago}`),
  );
  await user.start({ data: { diary }, pageOptions });
  await user.tap("tab-diary");
  await user.locate({ text: "Run 9" }).scrollIntoViewIfNeeded();
  expect(await isInView({ text: "Run 0" })).toBe(false);
  await user.type("diary-search", "run");
  await user.eventually(async () =>
    expect(await isInView({ text: "Run 0" })).toBe(true),
  );
});

test("a toast leaves Restore's buttons clear", async () => {
  await user.start({ data: { goals: [goal("Run")] }, pageOptions });
  await user.restore(backupOf());
  await user.takeBackup(null, "back-up-first");
  await user.reads("toast", /Backup file created/);
  await user.counts("dialog", 1);
  expect(await isInView({ text: "Cancel" })).toBe(true);
  for (const id of ["back-up-first", "replace-all", "toast"])
    expect([id, await isInView({ id })]).toEqual([id, true]);
});

test("a toast leaves the reason for a refused Save clear", async () => {
  await user.start({ pageOptions });
  await user.restore(backupOf());
  await user.tap("replace-all");
  await user.reads("toast", /Backup restored/);
  await user.tap("tab-diary");
  await user.tap("add-entry");
  await user.type("diary-text", "word ".repeat(1001));
  await user.tap("save");
  expect(await isInView({ text: /^Too long/ })).toBe(true);
  expect(await isInView({ id: "toast" })).toBe(true);
});

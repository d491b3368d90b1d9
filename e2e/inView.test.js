// What must be in view on a small phone, and not scrolled away or under a toast.
import { addDays } from "../rules/days";
import { entry, TODAY } from "../testing/records";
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
  await user.locate({ text: "Run 12" }).scrollIntoViewIfNeeded();
  expect(await isInView({ text: "Run 0" })).toBe(false);
  await user.type("diary-search", "run");
  await user.eventually(async () =>
    expect(await isInView({ text: "Run 0" })).toBe(true),
  );
});

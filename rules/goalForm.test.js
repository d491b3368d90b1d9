import { amounts } from "../testing/figures";
import { changesKind, checkInsWithoutAmount, readGoalForm } from "./goalForm";
import { refuseAny } from "./validation";

const BLANK = { target: "", unit: "", before: "", kind: "sum" };
const read = (typed) => readGoalForm({ ...BLANK, ...typed }, typed, ",");

test.each([
  [{ unit: "km" }, "target", "needsTarget"],
  [{ before: "88" }, "target", "needsTarget"],
  [{ target: "0" }, "target", "zeroTarget"],
  [{ target: "80", before: "88" }, "before", "startPastTarget"],
  [{ target: "0", before: "900" }, "before", "startPastTarget"],
  [{ target: "80", kind: "latest" }, "before", "required"],
  [{ target: "80", before: "80", kind: "latest" }, "before", "startIsTarget"],
  [
    { startDate: "2027-12-01", targetDate: "2027-11-30" },
    "startDate",
    "startAfterTarget",
  ],
])("%j has a problem with its %s: %s", (typed, field, reason) => {
  expect(read(typed).problems).toEqual({ [field]: { reason } });
});

test("a debt runs down to 0", () => {
  expect(read({ target: "0", before: "1,900", kind: "latest" })).toMatchObject({
    saved: { count: { target: 0, before: 1900, kind: "latest" } },
  });
});

test("a goal whose stored count the form would refuse can still be renamed", () => {
  const fields = { ...BLANK, title: "Slim", target: "80", before: "88" };
  const { saved, problems } = readGoalForm(fields, { title: "Slim" }, ",");
  expect([saved, problems]).toEqual([{ title: "Slim" }, {}]);
});

test.each([
  [{}, { unit: "books" }, false, 1],
  [{ unit: "km" }, { unit: "miles" }, false, 0],
  [{ unit: "kg" }, { unit: "kg", kind: "latest" }, true, 0],
  [{}, { unit: "kg", kind: "latest" }, true, 0],
])(
  "from the count %j to %j: a change of kind is %s, and %i check-ins are asked about",
  (stored, count, ...expected) => {
    const checkIns = amounts({ "2027-06-01": 0, "2027-06-02": null });
    const edit = [{ count: stored }, count, checkIns];
    expect([changesKind(...edit), checkInsWithoutAmount(...edit)]).toEqual(
      expected,
    );
  },
);

test("a problem is refused wherever it stands in the list", () => {
  expect(() => refuseAny([null, { reason: "futureDay" }])).toThrow("futureDay");
});

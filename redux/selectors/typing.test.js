import { checkIn, goal, storeWith, TODAY } from "../../testing/records";
import { openApp } from "../../testing/storeHarness";
import { keepDraft } from "../thunks/diary";
import { selectCheckInRows } from "./checkIns";
import { selectLinkableGoals } from "./diary";

test("saving the draft derives neither the day's rows nor the linkable goals again", async () => {
  const goals = [
    goal("own"),
    goal("linked", { year: 2020 }),
    goal("other", { year: 2020 }),
  ];
  const app = await openApp(
    await storeWith({ goals, checkIns: [checkIn("own", TODAY)] }),
  );
  const chosen = ["linked"];
  const derive = () => [
    selectCheckInRows(app.getState(), TODAY),
    selectLinkableGoals(app.getState(), TODAY, chosen, chosen),
  ];

  const [rows, linkable] = derive();
  expect(linkable.map(({ id }) => id)).toEqual(["linked", "own"]);
  await app.run(
    keepDraft({ dates: [], editor: { opened: {}, fields: { text: "a" } } }),
  );
  expect(derive()[0]).toBe(rows);
  expect(derive()[1]).toBe(linkable);
});

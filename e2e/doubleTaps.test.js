import { browserUser } from "./browserUser";
import { TOUR_DATA, TOURS } from "./tour";

const user = browserUser();
const GAPS = [80, 300, 180];

/** The records without their ids and times, and whether a dialog and which kind of screen show. */
const stateNow = async () => {
  const { settings, damaged, local, ...lists } = await user.stored();
  const goalNames = new Map(
    lists.goals.map(({ id, title, year }) => [id, `${title} ${year}`]),
  );
  const plain = (list) =>
    list
      .map(({ id, createdAt, updatedAt, completedAt, doneAt, ...rest }) =>
        JSON.stringify({ ...rest, goalId: goalNames.get(rest.goalId) }),
      )
      .sort();
  const shown = {};
  for (const id of ["dialog", "back", "save", "toast"])
    shown[id] = (await user.find({ id })).length;
  return {
    shown,
    settings,
    ...Object.fromEntries(
      Object.entries(lists).map(([name, list]) => [name, plain(list)]),
    ),
  };
};

describe.each(Object.keys(TOURS))("on the %s tour", (name) => {
  const meant = [];
  const walk = async (tap, check) => {
    await user.start({ data: TOUR_DATA, reduceMotion: true });
    await user.untilLoaded();
    for (const [index, step] of TOURS[name].entries()) {
      await (typeof step === "function" ? step(user) : tap(step, index));
      await check(index, step);
    }
  };

  test("single taps change the records", async () => {
    await walk(user.tap, async () => {
      await user.untilStill();
      meant.push(await stateNow());
    });
    expect(
      new Set(meant.map(({ shown, ...records }) => JSON.stringify(records)))
        .size,
    ).toBeGreaterThan(4);
  });

  test("double taps by touch change just the same, step by step", () =>
    walk(
      (step, index) => user.doubleTap(step, step, GAPS[index % GAPS.length]),
      (index, step) =>
        user.eventually(async () =>
          expect([step, await stateNow()]).toEqual([step, meant[index]]),
        ),
    ));
});

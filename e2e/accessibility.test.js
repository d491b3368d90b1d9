import axe from "axe-core";
import { checkInRun, goal, star, TODAY } from "../testing/records";
import { browserUser } from "./browserUser";
import { TOUR_DATA, TOURS } from "./tour";

const user = browserUser();

const seriousFaults = async () => {
  const { violations } = await user
    .page()
    .evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) =>
          `${id}: ${html.replace(/ (class|style)=".*?"/g, "").slice(0, 200)}`,
      ),
    );
};

test("axe finds no serious or critical fault in a month whose days say +N", async () => {
  const goals = [..."abcdefghijkl"].map((id, order) => goal(id, { order }));
  await user.start({
    data: {
      goals,
      checkIns: goals.flatMap(({ id }) => checkInRun(id, TODAY, 8)),
      achievements: goals.map(({ id }) => star(id, TODAY)),
    },
  });
  await user.tap("tab-calendar");
  await user.marks(TODAY, "more", 2);
  await user.untilStill();
  await user.page().evaluate(axe.source);
  expect(await seriousFaults()).toEqual([]);
});

const RUNS = Object.keys(TOURS).flatMap((name) => [
  [name, "light"],
  [name, "dark"],
]);

test.each(RUNS)(
  "axe finds no serious or critical fault on the %s tour in %s",
  async (name, colorScheme) => {
    await user.start({
      reduceMotion: true,
      pageOptions: { colorScheme },
      data: TOUR_DATA,
    });
    await user.untilLoaded();
    await user.page().evaluate(axe.source);
    const faults = await seriousFaults();
    for (const step of TOURS[name]) {
      await (typeof step === "function" ? step(user) : user.tap(step));
      // A pressed control fades back in.
      await user.untilStill();
      faults.push(...(await seriousFaults()));
    }
    expect([...new Set(faults)]).toEqual([]);
  },
);

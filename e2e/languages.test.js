import { LANGUAGES } from "../locales/languages";
import { goal, weekly } from "../testing/records";
import { browserUser } from "./browserUser";
import { TOUR_DATA } from "./tour";

const user = browserUser();

const STEPS = [
  ...[
    { text: "Read" },
    "edit-goal",
    "back",
    "add-several",
    "back",
    "mark-complete",
    "days-taken",
    "back",
  ],
  ...[{ text: "Draw" }, "today-note", "save", "time-off", "back", "back"],
  ...["filter-completed", "tab-calendar", "view-year"],
];

/** Runs in the page: texts that are a key or hold a placeholder, and those that leave the screen. */
const flaws = () =>
  [...document.querySelectorAll("[dir=auto]")]
    .filter((it) => it.offsetParent && !it.closest('[aria-hidden="true"]'))
    .filter((it) => {
      const { left, right } = it.getBoundingClientRect();
      return (
        /{{|undefined|NaN|^[a-zA-Z]+\.[a-zA-Z]+$/.test(it.textContent) ||
        left < -1 ||
        right > window.innerWidth + 1
      );
    })
    .map((it) => it.textContent);

test.each(LANGUAGES)(
  "the card, the page, the finish and the year fit 320 px in $name",
  async ({ code }) => {
    await user.start({
      language: code,
      data: TOUR_DATA,
      reduceMotion: true,
      pageOptions: { viewport: { width: 320, height: 700 } },
    });
    for (const step of STEPS) {
      await user.tap(step);
      expect([step, await user.page().evaluate(flaws)]).toEqual([step, []]);
    }
    await user.counts("year-map", 1);
  },
);

test.each(LANGUAGES)(
  "at 320 px in $name a weekly card is no taller than a daily one",
  async ({ code }) => {
    await user.start({
      language: code,
      data: {
        goals: [goal("Run"), goal("Read", { ...weekly(6), order: 1 })],
        checkIns: TOUR_DATA.checkIns.filter(({ goalId }) =>
          ["Run", "Read"].includes(goalId),
        ),
      },
      pageOptions: { viewport: { width: 320, height: 700 } },
    });
    expect(
      await user.heightOf({ id: "goal-card", index: 1 }),
    ).toBeLessThanOrEqual(await user.heightOf({ id: "goal-card", index: 0 }));
  },
);

test.each(["ar", "he"])(
  "in %s a unit in Latin letters leaves a card's line running from the right",
  async (language) => {
    const count = { kind: "latest", before: 88, target: 80, unit: "kg" };
    await user.start({
      language,
      data: { goals: [goal("Weight", { count })] },
    });
    const direction = await user
      .locate({ id: "goal-total" })
      .evaluate((total) => getComputedStyle(total).direction);
    expect(direction).toBe("rtl");
  },
);

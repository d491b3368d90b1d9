import * as fc from "fast-check";
import { checkIn, goal, storeWith } from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { selectDueToday, selectEffort } from "./selectors/checkIns";
import { localeLoaded } from "./slices/locale";
import { toggleCheckIn } from "./thunks/checkIns";
import { readToday } from "./thunks/perform";

// The plain count shares no date code with the app.
const shifted = (day, days) =>
  new Date(Date.parse(day) + days * 864e5).toISOString().slice(0, 10);
const lengthsOf = (flags) =>
  flags
    .map(Number)
    .join("")
    .split("0")
    .map((run) => run.length);

const plainCount = (checked, today, weekStart, aim) => {
  const [first = today] = [...checked].filter((day) => day <= today).sort();
  const periods = [];
  for (let day = first; day <= today; day = shifted(day, 1)) {
    if (day === first || !aim || new Date(day).getUTCDay() === weekStart)
      periods.push(0);
    periods[periods.length - 1] += checked.has(day);
  }
  const met = periods.map((count) => count >= (aim ?? 1));
  const counted = met.filter(
    (isMet, index) => isMet || (index > 0 && index < met.length - 1),
  );
  const kept = counted.filter(Boolean).length;
  const rounded = Math.round((100 * kept) / counted.length);
  const share =
    kept === counted.length ? 100 : kept && Math.min(99, Math.max(1, rounded));
  const beforeToday = periods.at(-1) - checked.has(today);
  return {
    current: lengthsOf(met.at(-1) ? met : met.slice(0, -1)).at(-1),
    best: Math.max(...lengthsOf(met)),
    share: counted.length ? share : periods[0] ? null : 0,
    count: periods.at(-1),
    banner: {
      done: Number(checked.has(today)),
      total: Number(!aim || beforeToday < aim || checked.has(today)),
    },
  };
};

const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ daysAgo: fc.nat(7) }) },
  {
    weight: 1,
    arbitrary: fc.record({ days: fc.integer({ min: -4, max: 9 }) }),
  },
);

const START = "2027-12-22";

describe.each([null, 1, 2, 3, 4, 5, 6])(
  "with an aim of %s days a week",
  (aim) => {
    test("the streak, the share kept and the banner equal a day-by-day count, for every first weekday", () =>
      fc.assert(
        fc.asyncProperty(
          fc.array(fc.nat(6), { minLength: 50, maxLength: 50 }),
          fc.array(step, { minLength: 20, maxLength: 30 }),
          async (past, steps) => {
            // The last five of these days are in the future at first.
            const checked = new Set(
              past.flatMap((roll, index) =>
                roll <= (aim ?? 5) ? shifted(START, index - 44) : [],
              ),
            );
            const it = goal("g", { daysPerWeek: aim });
            const checkIns = [...checked].map((day) => checkIn("g", day));
            const app = await openApp(
              await storeWith({
                goals: [it],
                checkIns,
                settings: { weekStart: null },
              }),
              { today: START },
            );

            for (const { daysAgo, days } of steps) {
              const today = (app.world.today = shifted(
                app.world.today,
                days ?? 0,
              ));
              app.dispatch(readToday());
              if (daysAgo !== undefined) {
                const date = shifted(today, -daysAgo);
                await app.dispatch(toggleCheckIn({ goalId: "g", date }));
                if (!checked.delete(date)) checked.add(date);
              }
              const weekStarts = [0, 1, 2, 3, 4, 5, 6];
              const shown = weekStarts.map((weekStart) => {
                app.dispatch(localeLoaded({ usualWeekStart: weekStart }));
                const { week, dayStreak, keptPercent, isChecked } =
                  selectEffort(app.getState(), it);
                const { current, best } = week?.streak ?? dayStreak;
                const banner = selectDueToday(app.getState());
                return {
                  current,
                  best,
                  share: keptPercent,
                  count: week?.count ?? Number(isChecked),
                  banner,
                };
              });
              expect(shown).toEqual(
                weekStarts.map((weekStart) =>
                  plainCount(checked, today, weekStart, aim),
                ),
              );
            }
          },
        ),
        { seed: 2027, numRuns: 12 },
      ));
  },
);

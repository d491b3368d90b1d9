import axe from "axe-core";
import { TODAY } from "../testing/records";
import { history } from "../testing/sampleData";
import { browserUser } from "./browserUser";

const user = browserUser();

/** Taps that lead through every screen and dialog. */
const TOUR = [
  ...[
    "year-filter",
    "year-filter",
    "add-goal",
    "save",
    "back",
    "goal-card",
    { text: "All check-ins" },
    "history-row",
    { text: "Cancel" },
    "back",
  ],
  ...[
    "delete",
    { text: "Cancel" },
    "mark-complete",
    "filter-completed",
    "completed-row",
    "back",
  ],
  ...[
    "tab-calendar",
    "month-name",
    { text: "Cancel" },
    "day-2027-06-07",
    "day-entry",
    "back",
    "back",
    "tab-diary",
  ],
  ...[
    "tab-settings",
    "setting-language",
    { text: "Cancel" },
    { text: "Mark achievement" },
    "back",
    { text: "Completed goals" },
    "back",
  ],
  ...[{ text: "Contact support" }, { text: "Close" }, { text: "About" }],
];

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

test.each(["light", "dark"])(
  "axe finds no serious or critical fault on any screen in %s",
  async (colorScheme) => {
    await user.start({
      reduceMotion: true,
      pageOptions: { colorScheme },
      data: history({
        today: TODAY,
        goals: 4,
        days: 40,
        share: 0.9,
        entryEvery: 3,
      }),
    });
    await user.counts("goal-card", 4);
    await user.page().evaluate(axe.source);
    const faults = await seriousFaults();
    for (const step of TOUR) {
      await user.tap(step);
      // A pressed control fades back in.
      await user.page().waitForTimeout(300);
      faults.push(...(await seriousFaults()));
    }
    expect([...new Set(faults)]).toEqual([]);
  },
);

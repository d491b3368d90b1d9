// The goals that a new one can start from. Their words are under `examples` in the locale files.
import { GOAL_COLORS } from "../constants/choices";
import { addDays, firstDayOfYear, lastDayOfYear, latest } from "./days";

const DRY_DAYS = 30;

/** The examples by name, as they would be made `today` for `year`. `words(key)` translates. */
export const examplesFor = (year, today, words) => {
  const start = latest(today, firstDayOfYear(year));
  const yearsEnd = lastDayOfYear(year);
  return {
    meditate: {
      title: words("meditate"),
      category: "habit",
      color: GOAL_COLORS.purple,
    },
    gym: {
      title: words("gym"),
      category: "fitness",
      color: GOAL_COLORS.teal,
      rhythms: [{ from: null, per: "week", times: 3, weekdays: [1, 3, 5] }],
    },
    read: {
      title: words("read"),
      category: "learning",
      color: GOAL_COLORS.green,
      rhythms: [{ from: null, per: "any" }],
      targetDate: yearsEnd,
      books: 24,
    },
    distance: {
      title: words("distance"),
      category: "fitness",
      color: GOAL_COLORS.blue,
      rhythms: [{ from: null, per: "week", times: 3 }],
      targetDate: yearsEnd,
      count: { target: 1000, unit: words("kilometres") },
    },
    dry: {
      title: words("dry"),
      category: "health",
      color: GOAL_COLORS.orange,
      targetDate: addDays(start, DRY_DAYS - 1),
      count: { target: DRY_DAYS },
    },
    // These two leave the start and the target for the user to type.
    weight: {
      title: words("weight"),
      category: "health",
      color: GOAL_COLORS.pink,
      rhythms: [{ from: null, per: "week", times: 1 }],
      targetDate: yearsEnd,
      count: { kind: "latest", unit: words("kilograms") },
    },
    savings: {
      title: words("savings"),
      color: GOAL_COLORS.olive,
      rhythms: [{ from: null, per: "month", times: 1 }],
      targetDate: yearsEnd,
      count: { kind: "latest", unit: words("currency") },
    },
  };
};

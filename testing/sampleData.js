// Seeded histories of realistic size, for the benchmark and the screenshots.
import { CATEGORIES, GOAL_COLORS } from "../constants/choices";
import { addDays, noonOf, yearOf } from "../rules/days";
import {
  asideSince,
  checkIn,
  entry,
  goal,
  monthly,
  records,
  star,
  subGoal,
  weekly,
} from "./records";

const TITLES = [
  "Run a half marathon",
  "Learn Spanish",
  "No phone after ten",
  "Read every evening",
  "Stretch",
  "Cook at home",
  "Practise piano",
  "Walk to work",
];
const WORDS =
  "today went well although the morning was slow and I nearly skipped my run".split(
    " ",
  );
const ARABIC = "كان اليوم جيدا رغم أن الصباح بدأ ببطء وكدت أترك الجري ";

const MIXED_KINDS = [
  { ...weekly(3), count: { target: 1000, unit: "km", before: 0 } },
  {},
  {
    ...weekly(3, [1, 3, 5]),
    count: { kind: "latest", target: 0, unit: "kg", before: 8 },
  },
  monthly(4),
];

const randomFrom = (seed) => {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
};

/**
 * `goals` goals checked on a `share` of the `days` days before `today`. With `renewed`,
 * each 365 days have goals of their own; without, the same goals run throughout.
 * With `mixed`, goals have rhythms, counts and targets, some are set aside, and check-ins have notes and amounts.
 */
export const history = ({
  today,
  goals: count,
  days,
  share,
  renewed,
  mixed,
  pauses = 0,
  subGoals = 4,
  entryEvery,
  entryChars,
  seed = 7,
}) => {
  const random = randomFrom(seed);
  const hex = (length) =>
    Array.from({ length }, () => Math.floor(random() * 16).toString(16)).join(
      "",
    );
  const id = () => [8, 4, 4, 4, 12].map(hex).join("-");
  const data = records();
  const colors = Object.values(GOAL_COLORS);

  const addGoals = (year) =>
    Array.from({ length: count }, (_, index) => {
      const added = goal(id(), {
        year,
        title:
          TITLES[index % TITLES.length] +
          (index < TITLES.length ? "" : ` ${index}`),
        category: CATEGORIES[(index + 1) % CATEGORIES.length],
        color: colors[index % colors.length],
        order: data.goals.length,
        pauses: Array.from({ length: pauses }, (_, nth) => {
          const from = addDays(today, Math.floor((nth * days) / pauses) - days);
          return { from, to: addDays(from, 4) };
        }),
        ...(mixed && {
          createdAt: noonOf(addDays(today, -days)),
          ...MIXED_KINDS[index % MIXED_KINDS.length],
          targetDate: addDays(today, 200 - 20 * index),
          ...(index % 7 === 6 && asideSince(addDays(today, -9))),
        }),
      });
      data.goals.push(added);
      for (let order = 0; order < subGoals; order += 1) {
        data.subGoals.push(
          subGoal(added.id, `Step ${order + 1}`, {
            id: id(),
            order,
            done: order < index % 3,
          }),
        );
      }
      return added.id;
    });

  let goalIds;
  for (let ago = days; ago > 0; ago -= 1) {
    const date = addDays(today, -ago);
    if (!goalIds || (renewed && ago % 365 === 0))
      goalIds = addGoals(
        yearOf(today) - (renewed ? Math.ceil(ago / 365) - 1 : 0),
      );
    for (const goalId of goalIds)
      if (random() < share)
        data.checkIns.push(
          checkIn(goalId, date, {
            id: id(),
            ...(mixed && { amount: 1 + (ago % 9) / 2 }),
            ...(mixed && ago % 4 === 0 && { note: "Felt good" }),
          }),
        );
    if (ago % 20 === 5)
      data.achievements.push(
        star(goalIds[ago % count], date, { id: id(), note: "A new best" }),
      );
    if (entryEvery && ago % entryEvery === 0) {
      const text = entryChars
        ? ARABIC.repeat(Math.ceil(entryChars / ARABIC.length)).slice(
            0,
            entryChars,
          )
        : Array.from(
            { length: 16 },
            () => WORDS[Math.floor(random() * WORDS.length)],
          ).join(" ");
      data.diary.push(
        entry(date, text, {
          id: id(),
          mood: 1 + (ago % 5),
          goalIds: [goalIds[0]],
        }),
      );
    }
  }
  return data;
};

export const SIZES = {
  usual: { goals: 8, days: 365, share: 0.8, entryEvery: 3 },
  tenYears: { goals: 8, days: 3650, share: 0.8, entryEvery: 3, renewed: true },
  heavy: { goals: 20, days: 3650, share: 0.9, entryEvery: 1, entryChars: 2000 },
  manyGoals: { goals: 500, days: 30, share: 0.8, entryEvery: 3 },
  manySubGoals: {
    goals: 8,
    days: 365,
    share: 0.8,
    entryEvery: 3,
    subGoals: 200,
  },
  mixed: {
    goals: 20,
    days: 900,
    share: 0.55,
    entryEvery: 1,
    subGoals: 24,
    mixed: true,
  },
  amounts: {
    goals: 4,
    days: 365,
    share: 0.7,
    subGoals: 0,
    pauses: 10,
    mixed: true,
  },
  longAmounts: {
    goals: 4,
    days: 3650,
    share: 0.7,
    subGoals: 0,
    pauses: 100,
    mixed: true,
  },
  longStreak: { goals: 4, days: 3650, share: 1, entryEvery: 3 },
};

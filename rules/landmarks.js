// A landmark is the day on which a goal first reached a round streak, or a quarter of its measure.
// It is derived from the records and never stored. Like an achievement, it has an `id`, a `goalId`,
// a `type` and a `date`. Its `message` and `values` word it (see locales/translators.js).
import { LANDMARKS } from "../constants/limits";
import { dayFromNumber } from "./days";
import { newestFirst } from "./lists";
import { comesWhole, seriesOf, shareOf } from "./measure";
import { isFineGrained } from "./pace";
import { allStreaks, STREAK_UNITS } from "./streaks";
import { overlapping } from "./timeline";

export const isLandmark = ({ type }) => type === "landmark";

/** The next round length after `length`. The last of a unit's lengths is a year, and each further year is round too. */
const roundLengthAfter = (unit, length) => {
  const lengths = LANDMARKS[unit];
  const year = lengths[lengths.length - 1];
  return lengths.find((round) => round > length) ?? length + year;
};

/** A streak in days, weeks or months (`per`) makes a landmark only on a day when that unit was in force. */
const streakLandmarks = (timeline, per) => {
  const rhythms = timeline.rhythms.filter((rhythm) => rhythm.per === per);
  if (rhythms.length === 0) return [];
  const lastDay = Math.min(timeline.end, rhythms[rhythms.length - 1].last);
  const unit = STREAK_UNITS[per];
  const landmarks = [];
  let count = roundLengthAfter(unit, 0);
  for (const metOn of allStreaks(timeline, per, lastDay)) {
    while (count <= metOn.length) {
      const day = metOn[count - 1];
      if (overlapping(rhythms, day).length > 0)
        landmarks.push({
          name: `${count} ${unit}`,
          date: dayFromNumber(day),
          message: `inARow.${unit}`,
          values: { count },
        });
      count = roundLengthAfter(unit, count);
    }
  }
  return landmarks;
};

/** A day that passes several quarters has only the highest, and none if it reaches the target. */
const quarterLandmarks = (measure) => {
  const { origin, target, start, unit } = measure;
  const quartersOf = (total) => Math.floor(shareOf(measure, total, 4));
  const landmarks = [];
  let passed = quartersOf(start);
  for (const { date, total } of seriesOf(measure)) {
    const quarters = quartersOf(total);
    if (quarters >= 4) break;
    if (quarters <= passed) continue;
    passed = quarters;
    const exact = origin + ((target - origin) * quarters) / 4;
    const amount = comesWhole(measure) ? Math.ceil(exact) : exact;
    landmarks.push({
      name: `${quarters} quarters`,
      date,
      message: `quarters.${quarters}`,
      values: { quantity: { amount, unit } },
    });
  }
  return landmarks;
};

/** A goal's landmarks, newest first. It has none on a day when it has one of the `achievements`. */
export const landmarksOf = (goalId, timeline, measure, achievements) => {
  const isTaken = (date) =>
    achievements.some((own) => own.goalId === goalId && own.date === date);
  const reached = [
    ...Object.keys(STREAK_UNITS).flatMap((per) =>
      streakLandmarks(timeline, per),
    ),
    ...(isFineGrained(measure) ? quarterLandmarks(measure) : []),
  ];
  return newestFirst(reached)
    .filter(({ date }) => !isTaken(date))
    .map(({ name, ...landmark }) => ({
      ...landmark,
      id: `${goalId} ${name}`,
      goalId,
      type: "landmark",
    }));
};

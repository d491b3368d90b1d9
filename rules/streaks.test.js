import { keptPercent, landmarkReached, streakOf } from "./streaks";

const upTo = (last, ...missing) =>
  new Set(
    Array.from({ length: last }, (_, index) => index + 1).filter(
      (unit) => !missing.includes(unit),
    ),
  );

test.each([
  ["nothing kept", [], 0, 0, false],
  ["ending now", [8, 9, 10], 3, 3, false],
  ["ending just before", [8, 9], 2, 2, false],
  ["ending earlier", [7, 8], 0, 2, false],
  ["level with the old best", [1, 2, 9, 10], 2, 2, false],
  ["past the old best", [1, 2, 8, 9, 10], 3, 3, true],
])("streaks at 10: %s", (_name, kept, current, best, isRecord) => {
  expect(streakOf(new Set(kept), 10)).toEqual({ current, best, isRecord });
});

test.each([
  ["an unkept last one is not yet a miss", upTo(4), 1, 5, 100],
  ["the one before it is", upTo(4), 1, 6, 80],
  ["an unkept first one was partial", upTo(4, 1), 1, 4, 100],
  ["one miss in many is not 100", upTo(1000, 7), 1, 1000, 99],
  ["one kept in many is not 0", upTo(1), 1, 1000, 1],
  ["nothing kept is 0", upTo(0), 1, 5, 0],
  ["nothing counts yet", upTo(0), 1, 2, null],
])("the share kept: %s", (_name, kept, first, last, percent) => {
  expect(keptPercent(kept, first, last)).toBe(percent);
});

test.each([
  ["the seventh in a row", upTo(6), 7, { length: 7, unit: 7 }],
  ["the eighth", upTo(7), 8, undefined],
  [
    "a gap filled between two short runs",
    upTo(9, 5),
    5,
    { length: 7, unit: 7 },
  ],
  ["a gap filled after a run that had it", upTo(12, 11), 11, undefined],
  ["a gap that passes the next", upTo(31, 21), 21, { length: 30, unit: 30 }],
])("landmarks: %s", (_name, kept, unit, reached) => {
  expect(landmarkReached(kept, unit, [7, 30])).toEqual(reached);
});

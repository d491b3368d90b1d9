import * as fc from "fast-check";
import { amounts, pace, standing } from "../testing/figures";
import { anyCheckIns, anyDay, anyGoal } from "../testing/histories";
import { monthly } from "../testing/records";
import { chartPoints } from "./chartPoints";
import { dayFromNumber, dayNumber } from "./days";
import { percentOf } from "./measure";
import { paceOf } from "./pace";

test("a count and its mirror image have the same percent and pace, and each chart ends on its total", () =>
  fc.assert(
    fc.property(
      anyGoal,
      anyCheckIns,
      anyDay,
      fc.nat(800),
      fc.integer({ min: 801, max: 3000 }),
      (made, checkIns, today, start, end) => {
        const seen = (flip) => {
          const count = {
            kind: "latest",
            before: flip(start) / 100,
            target: flip(end) / 100,
          };
          const flipped = checkIns.map((it) => ({
            ...it,
            amount: flip(it.amount * 107) / 100,
          }));
          const [goal, measure, effort] = standing(
            { ...made, count, targetDate: "2028-03-01" },
            flipped,
            today,
          );
          const result = paceOf(goal, measure, effort);
          if (result)
            expect(
              chartPoints(measure, result.days, dayNumber(today)).at(-1).total,
            ).toBe(measure.total);
          return [percentOf(measure), measure.left, result];
        };
        expect(seen((hundredths) => 9000 - hundredths)).toEqual(
          seen((hundredths) => hundredths),
        );
      },
    ),
    { seed: 2027, numRuns: 300 },
  ));

test("an equal amount in every month, on any day of it, is on pace all year", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5000 }),
      fc.integer({ min: 10, max: 28 }),
      fc.nat(364),
      (amount, payday, elapsed) => {
        const checkIns = Array.from({ length: 12 }).flatMap((_, month) =>
          amounts({
            [`2027-${String(month + 1).padStart(2, "0")}-${payday}`]: amount,
          }),
        );
        const fields = {
          ...monthly(1),
          count: { target: 12 * amount, unit: "$" },
        };
        expect(
          pace(
            fields,
            checkIns,
            dayFromNumber(dayNumber("2027-01-01") + elapsed),
          ).lead,
        ).toBe(0);
      },
    ),
    { seed: 2027, numRuns: 300 },
  ));

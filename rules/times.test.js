import * as fc from "fast-check";
import { instantOf, isTime } from "./times";

test.each([
  ["2027-03-13", "22:00", "America/New_York", "2027-03-14T03:00Z"],
  ["2027-03-14", "22:00", "America/New_York", "2027-03-15T02:00Z"],
  ["2027-06-10", "00:00", "Asia/Kathmandu", "2027-06-09T18:15Z"],
  ["2027-06-10", "00:30", "Pacific/Kiritimati", "2027-06-09T10:30Z"],
  ["2027-06-10", "23:59", "Pacific/Pago_Pago", "2027-06-11T10:59Z"],
  // A clock change skips these two, which come an hour later on the same day.
  ["2027-03-14", "02:30", "America/New_York", "2027-03-14T07:30Z"],
  ["2027-09-05", "00:30", "America/Santiago", "2027-09-05T04:30Z"],
  // A clock change repeats this one.
  ["2027-10-31", "02:30", "Europe/Berlin", "2027-10-31T00:30Z"],
  // The engine's own zone, which is UTC in the tests, stands in for an unknown one.
  ["2027-06-10", "20:00", "Nowhere/Known", "2027-06-10T20:00Z"],
  ["2027-06-10", "20:00", null, "2027-06-10T20:00Z"],
])("%s %s in %s is %s", (day, time, timeZone, instant) => {
  expect(new Date(instantOf(day, time, timeZone))).toEqual(new Date(instant));
});

test("whatever a zone's clocks show leads back to the first instant at which they showed it", () => {
  const zones = fc.constantFrom(
    "America/Los_Angeles",
    "America/Santiago",
    "Europe/Berlin",
    "Australia/Lord_Howe",
    "Pacific/Chatham",
  );
  const clockChanges = fc.constantFrom(
    ...["03-14", "03-28", "04-04", "09-05", "09-26", "10-03", "10-31", "11-07"],
  );
  const minutesAway = fc.integer({ min: -1500, max: 1500 });
  fc.assert(
    fc.property(zones, clockChanges, minutesAway, (timeZone, near, minutes) => {
      // Swedish writes "YYYY-MM-DD HH:MM:SS".
      const clockAt = (instant) =>
        new Date(instant).toLocaleString("sv", { timeZone }).slice(0, 16);
      const instant = Date.parse(`2027-${near}`) + minutes * 60_000;
      const [day, time] = clockAt(instant).split(" ");
      const found = instantOf(day, time, timeZone);
      expect(clockAt(found)).toBe(clockAt(instant));
      expect(found).toBeLessThanOrEqual(instant);
    }),
    { seed: 18, numRuns: 1000 },
  );
});

test("a time has two digits for the hour and two for the minute", () => {
  const values = ["00:00", "23:59", "24:00", "8:00", "08:60", "", null, 800];
  expect(values.filter(isTime)).toEqual(["00:00", "23:59"]);
});

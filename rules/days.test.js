import "moment/locale/ar";
import {
  addDays,
  addMonths,
  isDateTime,
  isDay,
  localDayOf,
  zonedDayOf,
} from "./days";

test("days stay ASCII after Arabic has become moment's global locale", () => {
  expect([
    localDayOf("2027-06-10T12:00:00Z"),
    addDays("2027-12-31", 1),
    addMonths("2027-12", 1),
  ]).toEqual(["2027-06-10", "2028-01-01", "2028-01"]);
});

test.each([
  ["2027-12-31T10:00:00Z", "Pacific/Kiritimati", "2028-01-01"],
  ["2028-01-01T10:59:00Z", "Pacific/Pago_Pago", "2027-12-31"],
  ["2027-06-10T18:29:59Z", "Asia/Kolkata", "2027-06-10"],
  ["2027-06-10T18:30:00Z", "Asia/Kolkata", "2027-06-11"],
  ["2027-10-31T22:59:00Z", "Europe/Berlin", "2027-10-31"],
])("%s in %s is %s", (instant, zone, day) => {
  expect(zonedDayOf(new Date(instant), zone)).toBe(day);
});

test("only real ASCII days and ISO 8601 times pass", () => {
  expect(["2028-02-29", "0001-01-01"].every(isDay)).toBe(true);
  expect(
    [
      "2027-02-29",
      "2027-6-1",
      "٢٠٢٧-٠٦-١٠",
      "2027-06-10 ",
      "",
      null,
      20270610,
    ].filter(isDay),
  ).toEqual([]);
  expect(
    [
      "2027-06-10T12:00Z",
      "2027-06-10T12:00:00.123456+05:30",
      "2027-06-10T12:00:00",
    ].every(isDateTime),
  ).toBe(true);
  expect(
    ["2027-06-10", "2027-06-31T12:00:00Z", "2027-06-10T25:00:00Z", 0].filter(
      isDateTime,
    ),
  ).toEqual([]);
});

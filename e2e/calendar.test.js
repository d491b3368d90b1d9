// What only a real layout shows of the calendar: its scrolling and the order of a day's markers.
import { checkIn, entry, goal, star, TODAY } from "../testing/records";
import { browserUser } from "./browserUser";

const user = browserUser();

const goals = Array.from({ length: 10 }, (_, order) =>
  goal(`Goal ${order}`, { order }),
);
const BUSY = {
  goals,
  checkIns: goals.flatMap(({ id }) => [
    checkIn(id, "2027-05-20"),
    checkIn(id, TODAY),
  ]),
  achievements: Array.from({ length: 19 }, (_, index) =>
    star("Goal 0", `2027-05-${10 + index}`, { note: `Star ${index}` }),
  ),
};

const boxOf = (id, index) => user.locate({ id, index }).boundingBox();

const isInView = async (id) =>
  (await boxOf(id)).y > (await boxOf("view-month")).y;

const scrollPast = (id) =>
  user.eventually(async () => {
    await user.scrollDown();
    expect(await isInView(id)).toBe(false);
  });

const expectInView = (id) =>
  user.eventually(async () => expect(await isInView(id)).toBe(true));

// A list ends at the last row that it has drawn, so a jump to its end would miss the rest.
test("the year draws its achievements before it is scrolled to them", async () => {
  await user.start({ data: BUSY });
  await user.tap("tab-calendar");
  await user.tap("view-year");
  await user.counts("achievement-row", 19);
});

test("a filter, a month opened from the year, and Today each bring the result into view", async () => {
  await user.start({
    data: BUSY,
    pageOptions: { viewport: { width: 390, height: 700 } },
  });
  await user.tap("tab-calendar");
  await scrollPast("month-name");
  await user.tap("month-today");
  await expectInView("month-name");

  await scrollPast("month-name");
  await user.tap("view-year");
  await expectInView("year-name");

  await scrollPast("year-name");
  await user.tap("legend-row");
  await expectInView("year-name");

  await scrollPast("year-name");
  await user.tap("month-2027-05");
  await expectInView("month-name");
});

test.each([
  ["en-US", 1],
  ["he-IL", -1],
])(
  "in %s a day's dots, stars and pen follow the reading direction",
  async (language, direction) => {
    await user.start({
      language,
      data: {
        ...BUSY,
        achievements: [star("Goal 0", TODAY), star("Goal 1", TODAY)],
        diary: [entry(TODAY, "A good day")],
      },
    });
    await user.tap("tab-calendar");
    const stepBetween = async (first, second) =>
      Math.sign((await second).x - (await first).x);
    expect([
      await stepBetween(boxOf("marker-dot", 0), boxOf("marker-dot", 1)),
      await stepBetween(boxOf("marker-star", 0), boxOf("marker-star", 1)),
      await stepBetween(boxOf("marker-star", 1), boxOf("marker-pen")),
    ]).toEqual([direction, direction, direction]);
  },
);

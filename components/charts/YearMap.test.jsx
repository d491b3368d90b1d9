// A phone draws only what lies inside an SVG's own box, whatever its `overflow`.
import { Dimensions } from "react-native";
import { ancestors, one } from "../../testing/phoneScreen";
import { phoneUser } from "../../testing/phoneUser";
import { checkIn, goal, star } from "../../testing/records";

const user = phoneUser();

// The preset's screen is so wide that a column would hold a whole star.
beforeAll(() =>
  Dimensions.set({ window: { ...Dimensions.get("window"), width: 320 } }),
);

/** The numbers of each shape in a path. */
const shapesOf = ({ props }) =>
  props.d
    .split("M")
    .slice(1)
    .map((shape) => shape.match(/-?[\d.]+/g).map(Number));

test.each(["en-US", "ar-EG"])(
  "in %s the marks on a year's first and last days lie inside the map",
  async (language) => {
    const type = "goal_completed";
    const finished = { status: "completed" };
    await user.start({
      language,
      now: "2027-12-31T12:00:00Z",
      data: {
        goals: [goal("Run", finished), goal("Swim", finished)],
        achievements: [
          star("Run", "2027-01-01", { type }),
          star("Swim", "2027-12-31", { type }),
        ],
      },
    });
    const expectDiscsInside = async (count) => {
      const path = await one({ id: "map-finishes" });
      const svg = ancestors(path).find(({ props }) => props.vbWidth).props;
      expect(shapesOf(path)).toHaveLength(count);
      for (const [left, y, radius] of shapesOf(path)) {
        expect(left).toBeGreaterThanOrEqual(0);
        expect(left + 2 * radius).toBeLessThanOrEqual(svg.vbWidth);
        expect(y - radius).toBeGreaterThanOrEqual(0);
        expect(y + radius).toBeLessThanOrEqual(svg.vbHeight);
      }
    };
    await user.tap("tab-calendar");
    await user.tap("view-year");
    await expectDiscsInside(2);
    await user.tap("tab-goals");
    await user.tap("filter-completed");
    await user.tap("completed-row");
    await expectDiscsInside(1);
  },
);

test("the days of a pause join into one thin line", async () => {
  const pauses = [{ from: "2027-06-02", to: "2027-06-03" }];
  await user.start({
    data: {
      goals: [goal("Run", { pauses })],
      checkIns: [checkIn("Run", "2027-06-01")],
    },
  });
  await user.openGoal("Run");
  const path = await one({ id: "cells-paused", within: "year-map" });
  const [[left, top, width, height], second] = shapesOf(path);
  expect(second.slice(0, 2)).toEqual([left + width, top]);
  expect(height).toBeLessThan(1);
});

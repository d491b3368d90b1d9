import { untilStill } from "./inPage";

const ECHO_MS = 450;

/** Taps in the page that `pageOf` gives, on what `one(query)` locates. */
export const fingerOn = (pageOf, one) => {
  const pause = (until) =>
    pageOf().waitForTimeout(Math.max(0, until - Date.now()));

  // Rows mount again when the gestures arrive, so an element just found may have left the page.
  const spotOf = async (query) =>
    (await one(query).evaluate((element) => {
      element.scrollIntoViewIfNeeded();
      const { x, y, width, height } = element.getBoundingClientRect();
      return width && { x: x + width / 2, y: y + height / 2 };
    })) || spotOf(query);

  // Two taps must not count as a double tap by chance, so the events' time skips ahead between them.
  const aim = async (query) => {
    const spot = await spotOf(query);
    await pageOf().evaluate((ms) => {
      window.skippedMs += ms;
    }, ECHO_MS);
    return spot;
  };

  return {
    spotOf,

    async press(query) {
      await aim(query);
      await one(query).click();
    },

    /** By real touch: the second tap lands on whatever is there by then. */
    async doubleTap(query, _uncovered, gap = 150) {
      await one(query).click({ trial: true });
      const spot = await aim(query);
      const touch = await pageOf().context().newCDPSession(pageOf());
      const start = Date.now();
      for (const [index, at] of [0, 30, 30 + gap, 60 + gap].entries()) {
        await pause(start + at);
        await touch.send("Input.dispatchTouchEvent", {
          type: index % 2 ? "touchEnd" : "touchStart",
          touchPoints: index % 2 ? [] : [spot],
          timestamp: (start + at) / 1000,
        });
      }
      await pageOf().evaluate(untilStill);
    },
  };
};

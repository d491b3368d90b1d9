const ECHO_MS = 450;

/** Taps in the page that `pageOf` gives, on what `one(query)` locates. */
export const fingerOn = (pageOf, one) => {
  let last = { time: 0 };
  const pause = (until) =>
    pageOf().waitForTimeout(Math.max(0, until - Date.now()));

  // Rows mount again when the gestures arrive, so an element just found may have left the page.
  const spotOf = async (query) =>
    (await one(query).evaluate((element) => {
      element.scrollIntoViewIfNeeded();
      const { x, y, width, height } = element.getBoundingClientRect();
      return width && { x: x + width / 2, y: y + height / 2 };
    })) || spotOf(query);

  // Like a person, it does not tap one spot twice in a double tap's time unless it means to.
  const aim = async (query) => {
    const spot = await spotOf(query);
    if (Math.hypot(spot.x - last.x, spot.y - last.y) < 60)
      await pause(last.time + ECHO_MS);
    return spot;
  };

  return {
    spotOf,

    async press(query) {
      const spot = await aim(query);
      await one(query).click();
      last = { ...spot, time: Date.now() };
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
      await pause(Date.now() + ECHO_MS);
    },
  };
};

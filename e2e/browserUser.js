import { readFile } from "node:fs/promises";
import {
  fillStore,
  launchChromium,
  PHONE_PAGE,
  serve,
  shiftClock,
} from "../testing/chromium";
import { createStoreStandIn } from "../testing/storeStandIn";
import { userOf } from "../testing/user";
import { fingerOn } from "./finger";
import {
  breakLocalStorage,
  describeAll,
  fillLocalStorage,
  letEventsSkipTime,
  untilStill,
} from "./inPage";

// Only a failing test waits this long. Scrolling past 500 goals takes half of it on a busy machine.
const PATIENCE_MS = 60_000;

// An element is covered under a dialog, or on a tab behind the one that shows. This is XPath
// because Playwright would try a CSS selector on every element of the page, in JavaScript.
const UNCOVERED =
  'xpath=self::*[not(ancestor::*[@inert or @aria-hidden="true" and .//*[@role="heading"]])]';

const eventually = async (assertion) => {
  for (
    const deadline = Date.now() + PATIENCE_MS;
    ;
    await new Promise((resolve) => setTimeout(resolve, 40))
  ) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
};

const hexOf = (rgb) =>
  `#${rgb
    .match(/\d+/g)
    .slice(0, 3)
    .map((part) => Number(part).toString(16).padStart(2, "0"))
    .join("")}`.toUpperCase();

/** A user of the web build. Any console error, or request to another origin, fails the test. */
export const browserUser = () => {
  let browser, site, context, page, problems;

  beforeAll(async () => {
    [browser, site] = await Promise.all([launchChromium(), serve("dist")]);
  });
  afterAll(async () => {
    site.close();
    await browser.close();
  });
  afterEach(async () => {
    await context.close();
    expect(problems).toEqual([]);
  });

  const locate = ({ id, text, label, within, index }) => {
    const scope = within ? page.getByTestId(within) : page;
    let all;
    if (id) all = scope.getByTestId(id);
    else if (text) all = scope.getByText(text, { exact: true });
    else all = scope.getByLabel(label, { exact: true });
    const shown = all.filter({ visible: true }).locator(UNCOVERED);
    return index === undefined ? shown : shown.nth(index);
  };
  const one = (query) => locate(query).first();
  const { spotOf, press, doubleTap } = fingerOn(() => page, one);
  // A phone has the whole app installed. A browser has it once the gestures have come.
  const untilLoaded = async () => {
    await page
      .locator('[style*="touch-action"]')
      .first()
      .waitFor({ state: "attached" });
    await page.evaluate(() => document.fonts.ready);
  };
  const isMirrored = async () =>
    (await page
      .locator("[dir]:has([data-testid])")
      .last()
      .getAttribute("dir")) === "rtl";

  return userOf({
    platform: "web",
    eventually,
    locate: one,
    async heightOf(query) {
      await untilLoaded();
      return (await one(query).boundingBox()).height;
    },
    page: () => page,
    untilLoaded,
    untilStill: () => page.evaluate(untilStill),
    async launch({
      store,
      now,
      zone = "UTC",
      language = "en-US",
      reduceMotion,
      expectsErrors,
      pageOptions,
    }) {
      problems = [];
      context = await browser.newContext({
        ...PHONE_PAGE,
        hasTouch: true,
        locale: language,
        timezoneId: zone,
        reducedMotion: reduceMotion ? "reduce" : "no-preference",
        ...pageOptions,
      });
      context.setDefaultTimeout(PATIENCE_MS);
      context.on(
        "request",
        (request) =>
          new URL(request.url()).origin !== site.origin &&
          problems.push(request.url()),
      );
      if (!expectsErrors) {
        context.on(
          "console",
          (message) =>
            message.type() === "error" && problems.push(message.text()),
        );
        context.on("weberror", (error) => problems.push(error.error().stack));
      }
      await context.addInitScript(shiftClock, Date.parse(now) - Date.now());
      await context.addInitScript(letEventsSkipTime);
      page = await context.newPage();
      await fillStore(page, site.origin, store);
      await page.goto(site.origin);
    },
    restart: () => page.reload(),
    find: async (query) =>
      (await locate(query).evaluateAll(describeAll)).map((found) => ({
        ...found,
        color: hexOf(found.color),
      })),
    press,
    touch: press,
    scrollDown: () =>
      page.mouse.move(200, 600).then(() => page.mouse.wheel(0, 400)),
    doubleTap,
    leaveApp: () =>
      page.evaluate(() => {
        Object.defineProperty(document, "visibilityState", { value: "hidden" });
        document.dispatchEvent(new Event("visibilitychange"));
      }),
    type: (id, text) => one({ id }).fill(text),
    pickDate: (id, day) => one({ id }).fill(day),
    enter: (id) => one({ id }).press("Enter"),
    moveDown: (label) => one({ label }).press("ArrowDown"),
    async swipeMonth(distance) {
      await page
        .locator('[style*="pan-y"] [data-testid^="day-"]')
        .first()
        .waitFor();
      await page.mouse.move(195, 260);
      await page.mouse.down();
      await page.mouse.move(195 + distance, 262, { steps: 8 });
      await page.mouse.up();
    },
    async columnOf(id) {
      const { x } = await spotOf({ id });
      const column = Math.ceil((x / page.viewportSize().width) * 7);
      return (await isMirrored()) ? 8 - column : column;
    },
    async look() {
      const [first, last] = await Promise.all(
        ["tab-goals", "tab-settings"].map((id) => one({ id }).boundingBox()),
      );
      const ground = await one({ id: "frame" }).evaluate(
        (element) => getComputedStyle(element).backgroundColor,
      );
      return { isMirrored: first.x > last.x, ground: hexOf(ground) };
    },
    turnDark: () => page.emulateMedia({ colorScheme: "dark" }),
    async returnAt(time) {
      const shift = Date.parse(time) - Date.now();
      await context.addInitScript(shiftClock, shift);
      await page.evaluate(shiftClock, shift);
      await page.evaluate(() =>
        document.dispatchEvent(new Event("visibilitychange")),
      );
    },
    async offline(work) {
      await untilLoaded();
      await context.setOffline(true);
      await work();
      await context.setOffline(false);
    },
    async takeBackup(meanwhile, id = "backup") {
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        press({ id }).then(meanwhile),
      ]);
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), "utf8"),
      };
    },
    async pickFile(buffer, mimeType) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        press({ id: "restore" }),
      ]);
      await chooser.setFiles({ name: "picked", mimeType, buffer });
    },
    fillDisk: (room = 0) => page.evaluate(fillLocalStorage, room),
    breakStore: (kind) => page.evaluate(breakLocalStorage, kind),
    store: async () =>
      createStoreStandIn(
        "web",
        new Map(
          JSON.parse(
            await page.evaluate(() =>
              JSON.stringify(Object.entries(localStorage)),
            ),
          ),
        ),
      ),
  });
};

import { readFile } from "node:fs/promises";
import {
  fillStore,
  launchChromium,
  PHONE_PAGE,
  serve,
} from "../testing/chromium";
import { createStoreStandIn } from "../testing/storeStandIn";
import { userOf } from "../testing/user";

const PATIENCE_MS = 15_000;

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

const describeAll = (elements) =>
  elements.map((element) => ({
    // Icons are glyphs from a font's private range.
    text: (element.value || element.textContent).replace(
      /[\uE000-\uF8FF]/g,
      "",
    ),
    label: element.getAttribute("aria-label"),
    checked: element.getAttribute("aria-checked") === "true",
    path: element.getAttribute("d"),
    color: getComputedStyle(element).color,
  }));

const breakLocalStorage = (kind) => {
  window.working ??= {
    getItem: Storage.prototype.getItem,
    setItem: Storage.prototype.setItem,
  };
  Object.assign(Storage.prototype, window.working);
  if (!kind) return;
  Storage.prototype[kind === "reads" ? "getItem" : "setItem"] = () => {
    throw new Error("broken");
  };
};

/** A user of the web build. Any console error, or request to another origin, fails the test. */
export const browserUser = () => {
  let browser, site, context, page, problems;

  beforeAll(
    async () =>
      ([browser, site] = await Promise.all([launchChromium(), serve("dist")])),
  );
  afterAll(() => (site.close(), browser.close()));
  afterEach(async () => {
    await context.close();
    expect(problems).toEqual([]);
  });

  const locate = ({ id, text, label, within, index }) => {
    const scope = within ? page.getByTestId(within) : page;
    const all = id
      ? scope.getByTestId(id)
      : text
        ? scope.getByText(text, { exact: true })
        : scope.getByLabel(label, { exact: true });
    const shown = all
      .filter({ visible: true })
      .and(page.locator(":not([inert] *)"));
    return index === undefined ? shown : shown.nth(index);
  };
  const one = (query) => locate(query).first();
  const isMirrored = async () =>
    (await page
      .locator("[dir]:has([data-testid])")
      .last()
      .getAttribute("dir")) === "rtl";

  return userOf({
    platform: "web",
    eventually,
    locate: one,
    page: () => page,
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
      await context.clock.install({ time: new Date(now) });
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
    press: (query) => one(query).click(),
    type: (id, text) => one({ id }).fill(text),
    pickDate: (id, day) => one({ id }).fill(day),
    enter: (id) => one({ id }).press("Enter"),
    moveDown: (label) => one({ label }).press("ArrowDown"),
    async swipeMonth(distance) {
      await page.mouse.move(195, 260);
      await page.mouse.down();
      await page.mouse.move(195 + distance, 262, { steps: 8 });
      await page.mouse.up();
    },
    async columnOf(id) {
      const { x, width } = await one({ id }).boundingBox();
      const column = Math.ceil(
        ((x + width / 2) / page.viewportSize().width) * 7,
      );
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
      await context.clock.setSystemTime(new Date(time));
      await page.evaluate(() =>
        document.dispatchEvent(new Event("visibilitychange")),
      );
    },
    async offline(work) {
      // A phone has the whole app installed. A browser has it once a second tab has shown.
      await one({ id: "tab-settings" }).click();
      await one({ id: "backup" }).waitFor();
      await one({ id: "tab-goals" }).click();
      await page.evaluate(() => document.fonts.ready);
      await context.setOffline(true);
      await work();
      await context.setOffline(false);
    },
    async takeBackup(meanwhile) {
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        one({ id: "backup" }).click().then(meanwhile),
      ]);
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), "utf8"),
      };
    },
    async pickFile(buffer, mimeType) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        one({ id: "restore" }).click(),
      ]);
      await chooser.setFiles({ name: "picked", mimeType, buffer });
    },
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

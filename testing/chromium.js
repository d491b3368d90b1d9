import { existsSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { chromium } from "playwright-core";
import sirv from "sirv";

// The headless shell comes first, because it opens each test's page with far less work.
const NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome.exe",
];

export const launchChromium = () => {
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = NAMES.flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium was not found. Put it on PATH, or set CHROMIUM to its path.",
    );
  return chromium.launch({ executablePath });
};

/** Serves a folder on this machine, with an empty page at /blank from which to fill the store. */
export const serve = async (folder) => {
  const files = sirv(folder);
  const server = createServer((request, response) =>
    request.url === "/blank"
      ? response
          .setHeader("content-type", "text/html")
          .end('<link rel="icon" href="data:,">')
      : files(request, response),
  );
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
};

export const PHONE_PAGE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "UTC",
};

/** Copies a stand-in's keys into the page's localStorage. */
export const fillStore = async (page, origin, store) => {
  await page.goto(`${origin}/blank`);
  await page.evaluate(
    (json) =>
      JSON.parse(json).forEach(([key, value]) =>
        localStorage.setItem(key, value),
      ),
    JSON.stringify(store.entries()),
  );
};

/** Runs in the page. Playwright's own clock would also replace each event's time, by which the app knows a double tap. */
export const shiftClock = (shift) => {
  window.RealDate ??= Date;
  const Real = window.RealDate;
  window.Date = class extends Real {
    constructor(...args) {
      super(...(args.length ? args : [Real.now() + shift]));
    }
    static now() {
      return Real.now() + shift;
    }
  };
};

import { NOW, readBack, storeWith } from "./records";

const asQuery = (query) => (typeof query === "string" ? { id: query } : query);

/**
 * A person using the app, through a phone's or a browser's `driver`. A query is a
 * testID, or { id | text | label, within, index }. Every check waits until it holds.
 */
export const userOf = (driver) => {
  const check = (query, assertion) =>
    driver.eventually(async () => assertion(await driver.find(asQuery(query))));
  const user = {
    ...driver,
    async start({ data, store, now = NOW, ...device } = {}) {
      await driver.launch({
        store: store ?? (await storeWith(data, driver.platform)),
        now,
        ...device,
      });
    },
    tap: (query) => driver.press(asQuery(query)),
    doubleTap: (query, uncovered, gap) =>
      driver.doubleTap(asQuery(query), asQuery(uncovered), gap),
    touch: (query) => driver.touch(asQuery(query)),
    tapText: (text) => driver.press({ text }),
    tapLabel: (label) => driver.press({ label }),
    sees: (text) =>
      check({ text }, (found) =>
        expect([text, found.length]).not.toEqual([text, 0]),
      ),
    counts: (query, count) =>
      check(query, (found) => expect(found).toHaveLength(count)),
    reads: (query, ...texts) =>
      check(query, (found) =>
        expect(found.map(({ text }) => text)).toEqual(
          texts.map((text) =>
            text instanceof RegExp ? expect.stringMatching(text) : text,
          ),
        ),
      ),
    hears: (query, label) =>
      check(query, (found) =>
        expect(found.map((element) => element.label)).toEqual([label]),
      ),
    findsChecked: (query, ...states) =>
      check(query, (found) =>
        expect(found.map(({ checked }) => checked)).toEqual(states),
      ),
    marks: (day, marker, count) =>
      user.counts({ id: `marker-${marker}`, within: `day-${day}` }, count),
    stored: async () => readBack(await driver.store()),
    hasStored: (assertion) =>
      driver.eventually(async () => assertion(await user.stored())),
    openGoal: (title) => driver.press({ text: title, within: "goal-card" }),
    async addGoal(title) {
      await user.tap("add-goal");
      await user.type("goal-title-input", title);
      await user.tap("save");
      await user.counts("goal-title-input", 0);
    },
    async deleteShown() {
      await user.tap("delete");
      await user.tap("confirm");
      await user.counts("delete", 0);
    },
    async openDay(day) {
      await user.tap("tab-calendar");
      await user.tap(`day-${day}`);
    },
    async choose(setting, option) {
      await user.tap("tab-settings");
      await user.tap(`setting-${setting}`);
      await user.tap({ text: option, within: "choices" });
    },
    async restore(file, mimeType = "application/json") {
      await user.tap("tab-settings");
      await driver.pickFile(
        Buffer.from(typeof file === "string" ? file : JSON.stringify(file)),
        mimeType,
      );
    },
  };
  return user;
};

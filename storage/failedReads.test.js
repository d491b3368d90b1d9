import { checkIn, goal, readBack, storeWith, TODAY } from "../testing/records";
import { PLATFORMS } from "../testing/storeStandIn";
import { createRepository } from "./repository";

const DATA = {
  goals: [goal("a"), goal("b")],
  checkIns: [checkIn("a", TODAY), checkIn("b", TODAY)],
};

// Each of these texts is on one page only.
const CHECK_INS_A = '"goalId":"a"';
const CHECK_INS_B = '"goalId":"b"';
const SETTINGS = '"theme"';

describe.each(PLATFORMS)("on %s", (platform) => {
  let disk;
  let note;
  const notes = {
    leave(text) {
      note = text;
    },
    take() {
      const text = note;
      note = "";
      return text;
    },
  };

  beforeEach(async () => {
    disk = await storeWith(DATA, platform);
    note = "";
  });

  /** Starts the app on a store that cannot read the pages which hold any of `texts`. */
  const startWithout = async (texts) => {
    const getItem = async (key) => {
      const value = await disk.getItem(key);
      if (texts.some((text) => value?.includes(text)))
        throw new Error("bad block");
      return value;
    };
    const multiGet = (keys) =>
      Promise.all(keys.map(async (key) => [key, await getItem(key)]));
    const repository = createRepository(
      { ...disk, getItem, multiGet },
      { notes },
    );
    await repository.tidyUp();
    return repository;
  };

  test("a key that fails again after a restart can be given up, but only by the user", async () => {
    await startWithout([CHECK_INS_A]);
    const repository = await startWithout([CHECK_INS_A]);
    await expect(repository.put("goals", goal("c"))).rejects.toThrow(
      "storeStillUnreadable",
    );
    await repository.unlock({});
    await repository.put("goals", goal("c"));
    expect(await readBack(disk)).toMatchObject({
      goals: [...DATA.goals, goal("c")],
      checkIns: [checkIn("b", TODAY)],
      damaged: [],
    });
  });

  test.each([
    ["has failed once", [], [CHECK_INS_A]],
    ["fails after another collection did", [[SETTINGS]], [CHECK_INS_A]],
    ["fails after another page did", [[CHECK_INS_B]], [CHECK_INS_A]],
    [
      "fails beside one that failed before",
      [[SETTINGS]],
      [SETTINGS, CHECK_INS_A],
    ],
    ["was read between two failures", [[CHECK_INS_A], []], [CHECK_INS_A]],
  ])(
    "a key that %s cannot be given up",
    async (_name, earlierRuns, failing) => {
      const before = disk.entries();
      for (const texts of earlierRuns) await startWithout(texts);
      const repository = await startWithout(failing);
      await expect(repository.unlock({})).rejects.toThrow("storeUnreadable");
      await expect(repository.replaceAll({})).rejects.toThrow(
        "storeUnreadable",
      );
      expect(disk.entries()).toEqual(before);
    },
  );
});

// What the tests of a full, damaged or restored store share.
import { backUp } from "../redux/thunks/backup";
import { saveGoal } from "../redux/thunks/goals";
import { addDays } from "../rules/days";
import { readBackup } from "../storage/backupFile";
import { entry, goal, readBack, records, TODAY } from "./records";

export const WORDS = { recoveredTitle: "Recovered" };

/** One goal, and `days` entries of 4,000 characters that all link it. */
export const longDiary = (days) =>
  records({
    goals: [goal("a")],
    diary: Array.from({ length: days }, (_, day) =>
      entry(addDays(TODAY, -day), `${day} `.padEnd(4000, "x"), {
        goalIds: ["a"],
      }),
    ),
  });

/** Makes a backup. Resolves with the parsed `file` and the `records` that Restore takes from it. */
export const backupFrom = async (app) => {
  await app.dispatch(backUp(WORDS, async () => true));
  return {
    file: JSON.parse(app.world.shared),
    ...readBackup(app.world.shared, () => "new"),
  };
};

export const expectWorking = async (app, disk) => {
  const fields = { title: "Next", color: "#123456" };
  expect((await app.run(saveGoal({ fields }))).error).toBeUndefined();
  expect((await readBack(disk)).damaged).toEqual([]);
};

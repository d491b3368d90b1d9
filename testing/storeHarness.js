import { MAX_BACKUP_MB } from "../constants/limits";
import { createStore } from "../redux/store";
import { openRecords } from "../redux/thunks/lifecycle";
import { createRepository } from "../storage/repository";
import { TODAY } from "./records";

/** The real Redux store and repository over a stand-in, with a clock and files that a test sets. */
export const openApp = async (
  disk,
  { today = TODAY, idPrefix = "id", ...options } = {},
) => {
  let ids = 0;
  const world = { today, shared: null, toPick: null, logged: [] };
  const log = (error) => world.logged.push(error);
  const repository = createRepository(disk, { log, ...options });
  const store = createStore({
    repository,
    log,
    clock: {
      today: () => world.today,
      timeOfDay: () => "12:00:00",
      isSmallHours: () => Boolean(world.isSmallHours),
      now: () => `${world.today}T12:00:00.000Z`,
    },
    newId() {
      ids += 1;
      return `${idPrefix}-${ids}`;
    },
    haptics: { tick() {}, success() {} },
    files: {
      maxMegabytes: MAX_BACKUP_MB,
      async share(_name, text) {
        world.shared = Buffer.from(text);
        return world.shared.length;
      },
      pick: async () => ({
        size: world.toPick.length,
        bytes: async () => world.toPick,
        release() {},
      }),
    },
  });
  await store.dispatch(openRecords());
  return {
    ...store,
    world,
    repository,
    /** Dispatches a thunk and waits for the work that follows its save. Resolves with its outcome, or with { error }. */
    async run(thunk) {
      const outcome = await store.dispatch(thunk).catch((error) => ({ error }));
      await new Promise((resolve) => setImmediate(resolve));
      return outcome ?? {};
    },
  };
};

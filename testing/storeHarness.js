import { createStore } from "../redux/store";
import { openRecords } from "../redux/thunks/lifecycle";
import { createRepository } from "../storage/repository";
import { TODAY } from "./records";

/** The real Redux store and repository over a stand-in, with a clock and files that a test sets. */
export const openApp = async (
  disk,
  { today = TODAY, idPrefix = "id" } = {},
) => {
  let ids = 0;
  const world = { today, shared: null, toPick: null };
  const repository = createRepository(disk);
  const store = createStore({
    repository,
    clock: {
      today: () => world.today,
      now: () => `${world.today}T12:00:00.000Z`,
    },
    newId: () => `${idPrefix}-${(ids += 1)}`,
    haptics: { tick() {}, success() {} },
    files: {
      share: async (_name, text) => (world.shared = Buffer.from(text)).length,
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
    toast: () => store.getState().feedback.toast,
    /** Dispatches, and waits too for the work that follows a save. */
    async run(thunk) {
      const result = await store.dispatch(thunk);
      await new Promise((resolve) => setImmediate(resolve));
      return result;
    },
  };
};

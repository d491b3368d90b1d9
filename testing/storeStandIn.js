import { ENGINES } from "./storeEngines";

export const PLATFORMS = Object.keys(ENGINES);

/**
 * AsyncStorage, with faults on demand. `failAt(n, kind)` arms one at the nth write or
 * read from now: "crash" stops everything until `restart()`, "reject" fails that write,
 * "lostReply" applies it but reports failure, "full" fails every write that needs
 * room until `heal()`, and "read" fails that read. `leaveRoom(n)` fills the disk but for n characters.
 */
export const createStoreStandIn = (platform = "web", disk = new Map()) => {
  let fault = null;
  let state = "well";
  let hasFired = false;
  let capacity = null;
  const used = () =>
    [...disk.values()].reduce((sum, text) => sum + text.length, 0);

  const fires = (isRead) => {
    if (!fault || (fault.kind === "read") !== isRead || fault.after-- > 0)
      return null;
    const { kind } = fault;
    [fault, hasFired] = [null, true];
    return kind;
  };
  const faults = {
    write(apply, room) {
      const kind = fires(false);
      if (kind === "crash" || kind === "full") state = kind;
      if (
        room > 0 &&
        (state === "full" || (capacity && used() + room > capacity))
      )
        throw engine.full();
      if (state === "crash" || kind === "reject")
        throw new Error("the write did not end successfully");
      apply();
      if (kind === "lostReply") throw new Error("write failed");
    },
    read(get) {
      if (fires(true)) throw new Error("read failed");
      return get();
    },
  };

  let engine = ENGINES[platform](disk, faults);
  const set = (pairs) => {
    for (const [, value] of pairs) store.written += value.length;
    engine.set(pairs);
  };
  const store = {
    written: 0,
    readKeys: [],
    getAllKeys: async () => engine.keys(),
    getItem: async (key) => (store.readKeys.push(key), engine.get(key) ?? null),
    multiGet: async (keys) =>
      Promise.all(keys.map(async (key) => [key, await store.getItem(key)])),
    setItem: async (key, value) => set([[key, value]]),
    multiSet: async (pairs) => {
      if (!pairs.length) throw new Error("Expected array of key-value pairs");
      try {
        set(pairs);
      } catch (error) {
        throw platform === "web" ? error : [error];
      }
    },
    multiRemove: async (keys) => engine.remove(keys),

    failAt: (after, kind) => ([fault, hasFired] = [{ after, kind }, false]),
    failToOpenOnce: () => engine.reopen(),
    leaveRoom: (room) => (capacity = used() + room),
    used,
    hasFired: () => hasFired,
    hasCrashed: () => state === "crash",
    heal: () => ([fault, state] = [null, "well"]),
    restart() {
      store.heal();
      engine = ENGINES[platform](disk, faults);
    },
    /** What a restart would find, as a store of its own. */
    copy: () => createStoreStandIn(platform, new Map(disk)),
    entries: () => engine.keys().map((key) => [key, engine.get(key)]),
  };
  return store;
};

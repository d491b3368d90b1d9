import { ENGINES } from "./storeEngines";

export const PLATFORMS = Object.keys(ENGINES);

/**
 * AsyncStorage, with faults on demand. `failAt(n, kind)` lets n writes or reads pass, and then:
 *
 * - "crash" fails every write until `restart()`;
 * - "reject" fails one write;
 * - "lostReply" applies one write but reports that it failed;
 * - "full" fails every write that needs room, until `heal()`;
 * - "read" fails one read.
 */
export const createStoreStandIn = (platform = "web", disk = new Map()) => {
  let armed = null;
  let hasFired = false;
  let state = "well";
  let capacity = Infinity;
  const used = () =>
    [...disk.values()].reduce((sum, text) => sum + text.length, 0);

  /** Counts one read or write. Returns the kind of fault that strikes it, or null. */
  const nextFault = ({ isRead }) => {
    if (!armed || isRead !== (armed.kind === "read")) return null;
    if (armed.after > 0) {
      armed.after -= 1;
      return null;
    }
    const { kind } = armed;
    armed = null;
    hasFired = true;
    return kind;
  };

  const faults = {
    write(apply, room) {
      const kind = nextFault({ isRead: false });
      if (kind === "crash" || kind === "full") state = kind;
      if (room > 0 && (state === "full" || used() + room > capacity))
        throw engine.full();
      if (state === "crash" || kind === "reject")
        throw new Error("the write did not end successfully");
      apply();
      if (kind === "lostReply") throw new Error("write failed");
    },
    read(get) {
      if (nextFault({ isRead: true })) throw new Error("read failed");
      return get();
    },
  };

  let engine = ENGINES[platform](disk, faults);

  const set = (pairs) => {
    for (const [, value] of pairs) store.written += value.length;
    engine.set(pairs);
  };

  const store = {
    getAllKeys: async () => engine.keys(),
    async getItem(key) {
      store.readKeys.push(key);
      return engine.get(key) ?? null;
    },
    multiGet: async (keys) =>
      Promise.all(keys.map(async (key) => [key, await store.getItem(key)])),
    setItem: async (key, value) => set([[key, value]]),
    async multiSet(pairs) {
      if (!pairs.length) throw new Error("Expected array of key-value pairs");
      try {
        set(pairs);
      } catch (error) {
        throw platform === "web" ? error : [error];
      }
    },
    multiRemove: async (keys) => engine.remove(keys),

    /** The characters that the app has tried to write, and the keys that it has read. */
    written: 0,
    readKeys: [],
    failAt(after, kind) {
      armed = { after, kind };
      hasFired = false;
    },
    failToOpenOnce: () => engine.reopen(),
    /** Fills the disk until only `room` characters are free. */
    leaveRoom(room) {
      capacity = used() + room;
    },
    used,
    hasFired: () => hasFired,
    hasCrashed: () => state === "crash",
    heal() {
      armed = null;
      state = "well";
    },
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

/** Applies `edit` to the first stored value that contains `text`. Resolves with that value's key. */
export const damage = async (store, text, edit) => {
  const [key, value] = store.entries().find(([, it]) => it.includes(text));
  await store.setItem(key, edit(value));
  return key;
};

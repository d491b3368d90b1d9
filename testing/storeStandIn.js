// AsyncStorage 2.2.0 as its source behaves on each platform, with faults on demand.

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const IOS_INLINE_LIMIT = 1024;
const IN_FILE = Symbol("in a file");

/** Runs `action` on every item, as iOS and the web do, and throws the first error afterwards. */
const onEach = (items, action) => {
  const errors = [];
  for (const item of items) {
    try {
      action(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length) throw errors[0];
};

const web = (disk, { write, read }) => ({
  keys: () => [...disk.keys()],
  get: (key) => read(() => disk.get(key)),
  set: (pairs) =>
    onEach(pairs, ([key, value]) =>
      write(
        () => disk.set(key, value),
        value.length > (disk.get(key)?.length ?? 0),
      ),
    ),
  remove: (keys) => onEach(keys, (key) => write(() => disk.delete(key), false)),
});

/** SQLite: a multi-set is one transaction, and a row over 2 MiB can be written but not read. */
const android = (disk, faults) => {
  const simple = web(disk, faults);
  return {
    ...simple,
    get: (key) => {
      if (Buffer.byteLength(disk.get(key) ?? "") > ANDROID_READ_LIMIT)
        throw new Error("Row too big to fit into CursorWindow");
      return simple.get(key);
    },
    set: (pairs) => {
      pairs.slice(1).forEach(() => faults.write(() => {}, true));
      faults.write(
        () => pairs.forEach(([key, value]) => disk.set(key, value)),
        true,
      );
    },
  };
};

/** A manifest that holds short values, a file for each long one, and a cache of those files. */
const ios = (disk, { write, read }) => {
  const manifest = new Map(disk.get("manifest"));
  const cache = new Map();
  const fileOf = (key) => `file:${key}`;
  const dropFile = (key) => {
    if (manifest.get(key) !== IN_FILE) return;
    write(() => disk.delete(fileOf(key)), false);
    cache.delete(key);
  };
  const change = (items, action) => {
    const before = new Map(manifest);
    const save = () => {
      const isSame =
        before.size === manifest.size &&
        [...before].every(([key, value]) => manifest.get(key) === value);
      if (!isSame) write(() => disk.set("manifest", new Map(manifest)), true);
    };
    onEach([() => onEach(items, action), save], (step) => step());
  };
  return {
    keys: () => [...manifest.keys()],
    get: (key) => {
      if (manifest.get(key) !== IN_FILE) return manifest.get(key);
      try {
        if (!cache.has(key))
          cache.set(
            key,
            read(() => disk.get(fileOf(key))),
          );
        return cache.get(key);
      } finally {
        if (!cache.get(key)) manifest.delete(key);
      }
    },
    set: (pairs) =>
      change(pairs, ([key, value]) => {
        if (value.length <= IOS_INLINE_LIMIT) {
          dropFile(key);
          return manifest.set(key, value);
        }
        cache.set(key, value);
        write(() => disk.set(fileOf(key), value), true);
        manifest.set(key, IN_FILE);
      }),
    remove: (keys) =>
      change(keys, (key) => {
        dropFile(key);
        manifest.delete(key);
      }),
  };
};

export const PLATFORMS = { android, ios, web };

/**
 * `failAt(n, kind)` arms a fault at the nth write or read from now:
 * "crash" stops everything until `restart()`, "reject" fails that write,
 * "lostReply" applies it but reports failure, "full" fails every write that needs
 * room until `heal()`, and "read" fails that read.
 */
export const createStoreStandIn = (platform = "web", disk = new Map()) => {
  let fault = null;
  let state = "well";
  let hasFired = false;

  const fires = (isRead) => {
    if (!fault || (fault.kind === "read") !== isRead || fault.after-- > 0)
      return null;
    const { kind } = fault;
    [fault, hasFired] = [null, true];
    return kind;
  };
  const faults = {
    write(apply, needsRoom) {
      const kind = fires(false);
      if (kind === "crash" || kind === "full") state = kind;
      if (state === "full" && needsRoom)
        throw new Error("database or disk is full");
      if (state === "crash" || kind === "reject")
        throw new Error("write failed");
      apply();
      if (kind === "lostReply") throw new Error("write failed");
    },
    read(get) {
      if (fires(true)) throw new Error("read failed");
      return get();
    },
  };

  let engine = PLATFORMS[platform](disk, faults);
  const store = {
    written: 0,
    readKeys: [],
    getAllKeys: async () =>
      platform === "ios" ? engine.keys() : faults.read(engine.keys),
    getItem: async (key) => (store.readKeys.push(key), engine.get(key) ?? null),
    multiGet: async (keys) =>
      Promise.all(keys.map(async (key) => [key, await store.getItem(key)])),
    setItem: (key, value) => store.multiSet([[key, value]]),
    multiSet: async (pairs) => {
      if (!pairs.length) throw new Error("Expected array of key-value pairs");
      for (const [, value] of pairs) store.written += value.length;
      engine.set(pairs);
    },
    multiRemove: async (keys) => engine.remove(keys),

    failAt: (after, kind) => ([fault, hasFired] = [{ after, kind }, false]),
    hasFired: () => hasFired,
    hasCrashed: () => state === "crash",
    heal: () => ([fault, state] = [null, "well"]),
    restart() {
      store.heal();
      engine = PLATFORMS[platform](disk, faults);
    },
    /** What a restart would find, as a store of its own. */
    copy: () => createStoreStandIn(platform, new Map(disk)),
    entries: () => engine.keys().map((key) => [key, engine.get(key)]),
  };
  return store;
};

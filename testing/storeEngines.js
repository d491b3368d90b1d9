// AsyncStorage 2.2.0 as its source behaves on each platform. An engine gets the `disk`, a Map, and
// two functions through which storeStandIn.js injects faults: `read(get)`, and
// `write(apply, room)`, where `room` is how many free characters the write needs.
import { readFileSync } from "node:fs";

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const IOS_INLINE_LIMIT = 1024;
const IN_FILE = "\0";

const ANDROID_SOURCE =
  "node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java";

/** The installed code that opens Android's database. */
export const androidOpening = () =>
  readFileSync(ANDROID_SOURCE, "utf8").match(
    /boolean ensureDatabase\(\).*?\n {2}}/s,
  )[0];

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

const growth = (disk, [key, value]) =>
  value.length - (disk.get(key)?.length ?? 0);

const web = (disk, { write, read }) => ({
  full: () =>
    new DOMException(
      "Setting the value exceeded the quota.",
      "QuotaExceededError",
    ),
  keys: () => read(() => [...disk.keys()]),
  get: (key) => read(() => disk.get(key)),
  set: (pairs) =>
    onEach(pairs, (pair) => write(() => disk.set(...pair), growth(disk, pair))),
  remove: (keys) => onEach(keys, (key) => write(() => disk.delete(key), 0)),
});

/** SQLite: a multi-set is one transaction, and a row over 2 MiB can be written but not read. */
const android = (disk, faults) => {
  const simple = web(disk, faults);
  return {
    ...simple,
    full: () => new Error("database or disk is full (code 13 SQLITE_FULL)"),
    /** Does what the installed code does when its first try at opening the database fails. */
    reopen() {
      if (androidOpening().includes("deleteDatabase()")) disk.clear();
    },
    get: (key) => {
      if (Buffer.byteLength(disk.get(key) ?? "") > ANDROID_READ_LIMIT)
        throw new Error("Row too big to fit into CursorWindow");
      return simple.get(key);
    },
    set: (pairs) => {
      // Any row may fail, but nothing is stored until the last one is written.
      pairs.slice(1).forEach(() => faults.write(() => {}, 1));
      faults.write(
        () => pairs.forEach((pair) => disk.set(...pair)),
        pairs.reduce((sum, pair) => sum + growth(disk, pair), 0),
      );
    },
  };
};

/** iOS keeps short values in a manifest, and each long one in a file that it also caches. Writing a file needs room for all of it. */
const ios = (disk, { write, read }) => {
  const manifest = new Map(JSON.parse(disk.get("manifest") ?? "[]"));
  const cache = new Map();
  const fileOf = (key) => `file:${key}`;
  const dropFile = (key) => {
    if (manifest.get(key) !== IN_FILE) return;
    write(() => disk.delete(fileOf(key)), 0);
    cache.delete(key);
  };
  const change = (items, action) => {
    const before = JSON.stringify([...manifest]);
    const save = () => {
      const text = JSON.stringify([...manifest]);
      if (text !== before) write(() => disk.set("manifest", text), text.length);
    };
    onEach([() => onEach(items, action), save], (step) => step());
  };
  return {
    full: () =>
      new Error(
        'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "The volume is out of space."',
      ),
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
        write(() => disk.set(fileOf(key), value), value.length);
        manifest.set(key, IN_FILE);
      }),
    remove: (keys) =>
      change(keys, (key) => {
        dropFile(key);
        manifest.delete(key);
      }),
  };
};

export const ENGINES = { android, ios, web };

// Browser tabs share one store. They take turns through a Web Lock, but the lock
// can arrive before the last tab's writes do, since each tab reads localStorage
// from its own cache. So a writer also holds a lock named after its revision, and
// the next tab waits until it reads that revision.
import { ROOT_KEY } from "./root";

const TURN = "goal-diary:turn";
const REVISION = "goal-diary:revision:";
const PATIENCE_MS = 3000;

let announcement = null;
let releaseRevision = null;

const announcedRevision = async () => {
  const { held } = await navigator.locks.query();
  return Math.max(
    0,
    ...held
      .filter(({ name }) => name.startsWith(REVISION))
      .map(({ name }) => Number(name.slice(REVISION.length))),
  );
};

// Web Locks exist only on https and localhost.
export const tabs = navigator.locks && {
  exclusively: (work) =>
    navigator.locks.request(TURN, () => work().finally(() => announcement)),

  async readLatest(readRoot) {
    const revision = await announcedRevision();
    // The wait has an end: a store that the user cleared never reaches the revision.
    for (let waited = 0; ; waited += 10) {
      const root = await readRoot();
      if (root.revision >= revision || waited >= PATIENCE_MS) return root;
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  },

  announce(revision) {
    announcement = new Promise((announced) => {
      navigator.locks.request(REVISION + revision, { mode: "shared" }, () => {
        releaseRevision?.();
        announced();
        return new Promise((release) => (releaseRevision = release));
      });
    });
  },

  onChange(listener) {
    const onStorage = ({ key }) => key === ROOT_KEY && listener();
    window.addEventListener("storage", onStorage);
    return () => window.removeEventListener("storage", onStorage);
  },
};

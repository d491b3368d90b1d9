// Browser tabs share one store, and a Web Lock lets one of them at a time use it. Each tab reads
// localStorage from its own cache, so it can get the lock before another tab's writes reach it.
// A tab that saves therefore also holds a lock named after its revision, and the next tab waits
// until it reads that revision.
import { ROOT_KEY } from "./root";

// Tabs that run different releases share these names, so they must not change.
const STORE_LOCK = "goal-diary:turn";
const REVISION_LOCK = "goal-diary:revision:";

const RETRY_MS = 10;
const MAX_WAIT_MS = 3000;

let announcement = null;
let releaseRevisionLock = null;

const exclusively = (work) =>
  navigator.locks.request(STORE_LOCK, async () => {
    try {
      return await work();
    } finally {
      await announcement;
    }
  });

/** Takes the lock of `revision`, and holds it until this tab announces a later one. */
const announce = (revision) => {
  announcement = new Promise((onAnnounced) => {
    navigator.locks.request(
      REVISION_LOCK + revision,
      { mode: "shared" },
      () => {
        releaseRevisionLock?.();
        onAnnounced();
        return new Promise((release) => {
          releaseRevisionLock = release;
        });
      },
    );
  });
};

const announcedRevision = async () => {
  const locks = await navigator.locks.query();
  const revisions = locks.held
    .filter(({ name }) => name.startsWith(REVISION_LOCK))
    .map(({ name }) => Number(name.slice(REVISION_LOCK.length)));
  return Math.max(0, ...revisions);
};

/**
 * Reads the root until it has the announced revision. The wait has a limit, because a store that
 * the user has cleared never reaches the announced revision.
 */
const readLatest = async (readRoot) => {
  const revision = await announcedRevision();
  let root = await readRoot();
  let waited = 0;
  while (root.revision < revision && waited < MAX_WAIT_MS) {
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    waited += RETRY_MS;
    root = await readRoot();
  }
  return root;
};

/** Calls `listener` whenever another tab has saved. Returns the function that stops listening. */
const onChange = (listener) => {
  const onStorage = ({ key }) => {
    if (key === ROOT_KEY) listener();
  };
  window.addEventListener("storage", onStorage);
  return () => window.removeEventListener("storage", onStorage);
};

// Web Locks exist only on https and localhost. Elsewhere a tab cannot wait for the others, but it
// still reads the root again before every change.
const WITHOUT_LOCKS = {
  exclusively: (work) => work(),
  announce() {},
  readLatest: (readRoot) => readRoot(),
  onChange,
};

export const tabs = navigator.locks
  ? { exclusively, announce, readLatest, onChange }
  : WITHOUT_LOCKS;

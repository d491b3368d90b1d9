// Nothing is written after a failed read, because iOS forgets a key that it could not read and the
// next write of any key makes that permanent. The user may give a key up only once that same key
// has failed again after a restart. `notes` keeps the failures for the next run, outside the store.
export const createFailedReads = (notes) => {
  const thisRun = new Set();
  let lastRun = null;

  /**
   * Reads the last run's note and erases it, so that a later run does not take it for a new one.
   */
  const takeNote = () => {
    lastRun ??= notes.take().split("\n");
  };

  return {
    takeNote,

    /** Notes that reading `keys` together failed, and that `lostKeys` gave no text when read alone either. */
    add(keys, lostKeys) {
      takeNote();
      thisRun.add(keys.join(","));
      for (const key of lostKeys) thisRun.add(key);
      notes.leave([...thisRun].join("\n"));
    },

    /** The reason why changes are refused, or null if no read has failed. */
    fault() {
      if (thisRun.size === 0) return null;
      const isRepeated = [...thisRun].every((read) => lastRun.includes(read));
      return isRepeated ? "storeStillUnreadable" : "storeUnreadable";
    },

    clear: () => thisRun.clear(),
  };
};

// The reserve is filler that holds back room for four pages. Even a delete writes its new pages
// before the old ones go, so in a full store it borrows this room and then gives it back.
import { PAGE_CHARS } from "./pages";

const KEYS = ["goal-diary:reserve:1", "goal-diary:reserve:2"];

// This character takes three bytes, and no character of a page takes more.
const FILLER = "\u3000";

export const createReserve = (store) => {
  let isHeld = false;
  // The characters that removals have freed since the app started, and no change has taken again.
  // The number never exceeds one page, because another app may have taken the room in the meantime.
  let freed = 0;

  return {
    /** Learns from the store's keys whether the reserve is there. */
    findAmong(storedKeys) {
      isHeld = KEYS.every((key) => storedKeys.includes(key));
    },

    /** The keys are written one by one, so that half is held where the whole does not fit. */
    async hold() {
      if (isHeld) return;
      for (const key of KEYS)
        await store.setItem(key, FILLER.repeat(2 * PAGE_CHARS));
      isHeld = true;
    },

    async release() {
      isHeld = false;
      await store.multiRemove(KEYS);
    },

    /** A change can give the reserve back if it adds no more than was freed, as the Undo of a removal does. */
    canLendFor: (growth) => growth <= freed,

    /** `growth` is the characters that a saved change added. It is negative for a removal. */
    recordGrowth(growth) {
      freed = Math.min(Math.max(freed - growth, 0), PAGE_CHARS);
    },
  };
};

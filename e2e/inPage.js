// Functions that run inside the page.

export const describeAll = (elements) =>
  elements.map((element) => ({
    // Icons are glyphs from a font's private range.
    text: (element.value || element.textContent).replace(
      /[\uE000-\uF8FF]/g,
      "",
    ),
    label: element.getAttribute("aria-label"),
    checked: element.getAttribute("aria-checked") === "true",
    path: element.getAttribute("d"),
    forcedDirection: getComputedStyle(element).unicodeBidi !== "plaintext",
    color: getComputedStyle(element).color,
  }));

/** Adds `window.skippedMs` to each event's time, by which the app knows a double tap. */
export const letEventsSkipTime = () => {
  window.skippedMs = 0;
  const real = Object.getOwnPropertyDescriptor(Event.prototype, "timeStamp");
  Object.defineProperty(Event.prototype, "timeStamp", {
    get() {
      return real.get.call(this) + window.skippedMs;
    },
  });
};

/** Resolves after four frames in a row with no change to the page, no transition and no save. */
export const untilStill = async () => {
  let stillFrames = 0;
  const observer = new MutationObserver(() => {
    stillFrames = 0;
  });
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  while (stillFrames < 4) {
    await new Promise(requestAnimationFrame);
    const { held } = await navigator.locks.query();
    const isSaving = held.some(({ mode }) => mode === "exclusive");
    const isMoving = document
      .getAnimations()
      .some(({ playState }) => playState === "running");
    stillFrames = isSaving || isMoving ? 0 : stillFrames + 1;
  }
  observer.disconnect();
};

export const breakLocalStorage = (kind) => {
  window.working ??= {
    getItem: Storage.prototype.getItem,
    setItem: Storage.prototype.setItem,
  };
  Object.assign(Storage.prototype, window.working);
  if (!kind) return;
  Storage.prototype[kind === "reads" ? "getItem" : "setItem"] = () => {
    throw new Error("broken");
  };
};

/** Fills the quota, as another program might, but for about `room` characters. */
export const fillLocalStorage = (room) => {
  let filler = "";
  for (let step = 2 ** 23; step >= 1; step /= 2) {
    try {
      localStorage.setItem("filler", filler + "x".repeat(step));
      filler += "x".repeat(step);
    } catch {
      // Half as much may fit.
    }
  }
  localStorage.setItem("filler", filler.slice(room));
};

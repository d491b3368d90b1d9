import { createStoreStandIn } from "./storeStandIn";

/** The phone that tests run on. The stand-ins in phoneSetup.js read and change it. */
export const device = {};

export const resetDevice = (platform, state) =>
  Object.assign(device, {
    store: createStoreStandIn(platform),
    broken: null,
    zone: "UTC",
    language: "en-US",
    scheme: "light",
    firstWeekday: null,
    uses24hourClock: false,
    reduceMotion: false,
    isRtlForced: false,

    onReload: () => {},
    listeners: { appState: new Set(), scheme: new Set() },
    disk: new Map(),
    isDiskFull: false,
    canShare: true,
    shared: [],
    toPick: null,
    filesRead: 0,
    hasMail: true,
    mails: [],
    clipboard: null,
    haptics: [],
    hasScreenReader: false,
    spoken: [],
    logged: [],
    randomError: null,
    settingsOpened: 0,
    notifications: {
      /**
       * Jest loads a module once for each test file, so this turns true only in the first test that
       * loads the library.
       */
      isLibraryLoaded: false,
      /** "unasked", "granted" or "denied". `answer` is what the user will say when asked. */
      permission: "unasked",
      answer: "granted",
      timesAsked: 0,
      channels: new Map(),
      /** Every call about channels fails with this error, as in Android's Expo Go. */
      channelError: null,
      /** The requests that the system lists, by identifier. */
      scheduled: new Map(),
      timesScheduled: 0,
      /** The requests that were delivered and still show, by identifier. */
      tray: new Map(),
      /** Scheduling and cancelling wait for this promise, and fail with `error` if there is one. */
      delay: null,
      error: null,
      tapListeners: new Set(),
    },
    ...state,
  });

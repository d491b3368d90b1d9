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
    ...state,
  });

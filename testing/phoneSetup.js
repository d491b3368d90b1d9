// Stand-ins for the phone's native modules, written from each library's source.
import {
  AccessibilityInfo,
  AppState,
  I18nManager,
  Linking,
  Platform,
} from "react-native";
import { device as mockDevice, resetDevice } from "./device";

jest.mock("@react-native-async-storage/async-storage", () => {
  const call =
    (method, kind) =>
    async (...args) => {
      if (mockDevice.broken === kind) throw new Error("broken");
      return mockDevice.store[method](...args);
    };
  return {
    getItem: call("getItem", "reads"),
    multiGet: call("multiGet", "reads"),
    getAllKeys: call("getAllKeys"),
    setItem: call("setItem", "writes"),
    multiSet: call("multiSet", "writes"),
    multiRemove: call("multiRemove"),
  };
});

jest.mock("expo-localization", () => {
  const getCalendars = () => [
    {
      timeZone: mockDevice.zone,
      firstWeekday: mockDevice.firstWeekday,
      uses24hourClock: mockDevice.uses24hourClock,
    },
  ];
  return {
    getCalendars,
    useCalendars: getCalendars,
    useLocales: () => [{ languageTag: mockDevice.language }],
  };
});

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => {
    if (mockDevice.randomError) throw mockDevice.randomError;
    return require("node:crypto").randomFillSync(bytes);
  },
}));

jest.mock("expo-constants", () => ({
  expoConfig: require("../app.json").expo,
}));

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  NotificationFeedbackType: { Success: "success" },
  impactAsync: async (style) => mockDevice.haptics.push(style),
  notificationAsync: async (type) => mockDevice.haptics.push(type),
}));

jest.mock("expo-file-system", () => {
  // Expo Go on Android gives a project a cache folder of its own, and no right to the rest.
  const isInScope = (uri) => !uri.startsWith("file:///expo-go/");
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return isInScope(this.uri) && mockDevice.disk.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error("It already exists");
      mockDevice.disk.set(this.uri, null);
    }
    delete() {
      if (!this.exists) throw new Error("It does not exist");
      for (const uri of mockDevice.disk.keys())
        if (uri.startsWith(this.uri)) mockDevice.disk.delete(uri);
    }
  }
  class File extends Entry {
    get size() {
      return mockDevice.disk.get(this.uri)?.length ?? 0;
    }
    write(text) {
      if (mockDevice.isDiskFull) throw new Error("No space left on device");
      mockDevice.disk.set(this.uri, Buffer.from(text));
    }
    textSync() {
      return String(mockDevice.disk.get(this.uri));
    }
    async bytes() {
      if (!this.exists) throw new Error("No such file");
      mockDevice.filesRead += 1;
      return new Uint8Array(mockDevice.disk.get(this.uri));
    }
  }
  return { File, Directory: Entry, Paths: { cache: "file:///cache" } };
});

// shareAsync resolves with nothing, whether the user shares or closes the sheet.
jest.mock("expo-sharing", () => ({
  async shareAsync(uri) {
    if (!(await mockDevice.canShare))
      throw new Error("Another share request is being processed now.");
    mockDevice.shared.push({
      name: uri.split("/").pop(),
      text: String(mockDevice.disk.get(uri)),
    });
  },
}));

jest.mock("expo-document-picker", () => ({
  async getDocumentAsync({ type, copyToCacheDirectory }) {
    const file = mockDevice.toPick;
    if (file instanceof Error) throw file;
    if (!file || !["*/*", file.mimeType].includes(type))
      return { canceled: true, assets: null };
    const androidUri = copyToCacheDirectory
      ? "file:///expo-go/DocumentPicker/copy"
      : "content://downloads/own";
    const isIos = require("react-native").Platform.OS === "ios";
    const uri = isIos ? "file:///cache/DocumentPicker/copy" : androidUri;
    if (file.content) mockDevice.disk.set(uri, file.content);
    return { canceled: false, assets: [{ uri, mimeType: file.mimeType }] };
  },
}));

jest.mock("expo-mail-composer", () => ({
  isAvailableAsync: async () => Boolean(mockDevice.hasMail),
  async composeAsync(mail) {
    if (mockDevice.hasMail instanceof Error) throw mockDevice.hasMail;
    mockDevice.mails.push(mail);
    return { status: "cancelled" };
  },
}));

jest.mock("expo-clipboard", () => ({
  async setStringAsync(text) {
    mockDevice.clipboard = text;
    return true;
  },
}));

jest.mock("expo-notifications", () => {
  mockDevice.notifications.isLibraryLoaded = true;
  return require("./notificationsStandIn");
});

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  async reloadAppAsync() {
    mockDevice.onReload();
  },
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: {
    open: (props) => {
      mockDevice.datePicker = props;
    },
  },
}));

jest.mock("react-native/Libraries/Utilities/useColorScheme", () => ({
  __esModule: true,
  default: function useColorScheme() {
    return require("react").useSyncExternalStore(
      (listener) => {
        mockDevice.listeners.scheme.add(listener);
        return () => mockDevice.listeners.scheme.delete(listener);
      },
      () => mockDevice.scheme,
    );
  },
}));

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("../services/log", () => ({
  logFault: (error) => mockDevice.logged.push(error),
}));

// React makes an Error for each element in development, and Jest would give each a hundred frames.
Error.stackTraceLimit = 6;

// Hermes has no plural rules.
delete Intl.PluralRules;

beforeEach(() => {
  resetDevice(Platform.OS);
  // Expo Go undoes a forced direction at each start.
  I18nManager.isRTL = false;
  I18nManager.forceRTL = (isForced) => {
    mockDevice.isRtlForced = isForced;
  };
  Linking.openSettings = async () => {
    mockDevice.settingsOpened += 1;
  };
  AccessibilityInfo.isReduceMotionEnabled = async () => mockDevice.reduceMotion;
  AccessibilityInfo.isScreenReaderEnabled = async () =>
    mockDevice.hasScreenReader;
  AccessibilityInfo.announceForAccessibility = (text) =>
    mockDevice.spoken.push(text);
  AppState.addEventListener = (_event, listener) => {
    mockDevice.listeners.appState.add(listener);
    return { remove: () => mockDevice.listeners.appState.delete(listener) };
  };
});

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import App from "../App";
import { device } from "./device";
import { resetLayout } from "./phoneLayout";
import {
  ancestors,
  eventually,
  isHost,
  locate,
  one,
  finishPendingWork,
  textOf,
} from "./phoneScreen";
import { userOf } from "./user";

/** React and Jest schedule and measure their own work with these, so they are not faked. */
const REAL = [
  "setImmediate",
  "clearImmediate",
  "nextTick",
  "queueMicrotask",
  "performance",
  "hrtime",
];

const fire = async (query, ...event) => {
  await one(query);
  // The control is looked up again, since a list's rows may have mounted again during the wait.
  fireEvent(locate(query)[0], ...event);
  await finishPendingWork();
};

/** Puts a finger down on a control. The views around it hear that, outermost first. */
const touch = async (query, timeStamp = 0, pageX = 0) => {
  const event = { timeStamp, nativeEvent: { pageX, pageY: 0 } };
  for (const node of ancestors(await one(query))
    .filter(isHost)
    .reverse())
    node.props.onStartShouldSetResponderCapture?.(event);
  return event;
};

const boot = async () => {
  render(<App />);
  await one({ id: "frame" });
  await finishPendingWork();
};

const restart = async () => {
  screen.unmount();
  device.store.restart();
  await boot();
};

/** A user of the app under a jest-expo preset. Any console error fails the test. */
export const phoneUser = () => {
  let errors, isStrict, isReloadDue;
  let doubleTaps = 0;
  const press = async (query) => {
    await fire(query, "press");
    if (isReloadDue) await reload();
  };
  const reload = () => {
    isReloadDue = false;
    return restart();
  };

  beforeEach(() => {
    resetLayout();
    errors = jest.spyOn(console, "error").mockImplementation(() => {});
  });
  afterEach(() => {
    // Saves run on their own here, as on a phone, and not inside act().
    const logged = errors.mock.calls.filter(
      ([message]) =>
        !/not wrapped in act|not configured to support act/.test(message),
    );
    errors.mockRestore();
    jest.useRealTimers();
    if (isStrict) expect(logged).toEqual([]);
  });

  return userOf({
    platform: Platform.OS,
    eventually,
    async launch({ now, expectsErrors, ...state }) {
      jest.useFakeTimers({ now: new Date(now), doNotFake: REAL });
      isStrict = !expectsErrors;
      isReloadDue = false;
      Object.assign(device, state);
      device.onReload = () => {
        isReloadDue = true;
      };
      await boot();
    },
    restart,
    press,
    /** Taps one spot twice. With no layout here, the test names what the first tap `uncovered` there. */
    async doubleTap(first, uncovered) {
      // Each double tap is far from the one before it, in time and in place.
      doubleTaps += 1;
      const start = doubleTaps * 1000;
      await fire(first, "press", await touch(first, start, start));
      await fire(
        uncovered,
        "press",
        await touch(uncovered, start + 200, start),
      );
    },
    touch,
    /** With no layout, a list draws only its first rows. */
    async scrollDown() {
      const layout = { x: 0, y: 0, width: 390, height: 844 };
      for (const list of screen.root.findAllByType("RCTScrollView")) {
        fireEvent(list, "layout", { nativeEvent: { layout } });
        fireEvent(list, "contentSizeChange", 390, 2000);
      }
      await finishPendingWork();
    },
    leaveApp: () =>
      act(async () =>
        device.listeners.appState.forEach((listener) => listener("background")),
      ),
    find: async (query) =>
      locate(query).map((node) => ({
        text: textOf(node),
        label: node.props.accessibilityLabel ?? node.props["aria-label"],
        checked: node.props.accessibilityState?.checked,
        path: node.props.d,
        forcedDirection: StyleSheet.flatten(node.props.style)?.writingDirection,
        color: StyleSheet.flatten(node.props.style)?.color,
      })),
    type: (id, text) => fire({ id }, "changeText", text),
    enter: (id) => fire({ id }, "submitEditing"),
    moveDown: (label) =>
      fire({ label }, "accessibilityAction", {
        nativeEvent: { actionName: "down" },
      }),
    async pickDate(id, day) {
      const picked = [{}, new Date(`${day}T12:00:00Z`)];
      await press({ id });
      if (Platform.OS === "android")
        return act(async () => device.datePicker.onValueChange(...picked));
      await fire({ id: "date-picker" }, "valueChange", ...picked);
      await press({ id: "confirm" });
    },
    async swipeMonth(translationX) {
      const moves = [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX, velocityX: 0 },
      ];
      await act(async () =>
        fireGestureHandler(getByGestureTestId("month-swipe"), moves),
      );
    },
    async columnOf(id) {
      const line = ancestors(await one({ id }));
      const week = line.find(
        (node) =>
          isHost(node) &&
          StyleSheet.flatten(node.props.style)?.flexDirection === "row",
      );
      return week.children.findIndex((child) => line.includes(child)) + 1;
    },
    look: async () => ({
      isMirrored:
        StyleSheet.flatten((await one({ id: "direction" })).props.style)
          .direction === "rtl",
      ground: StyleSheet.flatten((await one({ id: "frame" })).props.style)
        .backgroundColor,
    }),
    turnDark: () =>
      act(async () => {
        device.scheme = "dark";
        device.listeners.scheme.forEach((listener) => listener());
      }),
    async returnAt(time) {
      jest.setSystemTime(new Date(time));
      await act(async () =>
        device.listeners.appState.forEach((listener) => listener("active")),
      );
    },
    async offline(work) {
      const network = jest
        .spyOn(globalThis, "fetch")
        .mockRejectedValue(new Error("offline"));
      await work();
      expect(network).not.toHaveBeenCalled();
      network.mockRestore();
    },
    async takeBackup(meanwhile, id = "backup") {
      await press({ id });
      await meanwhile?.();
      await eventually(() => expect(device.shared).toHaveLength(1));
      return device.shared.pop();
    },
    async pickFile(content, mimeType) {
      device.toPick = { content, mimeType };
      await press({ id: "restore" });
    },
    fillDisk: async (room = 0) => device.store.leaveRoom(room),
    breakStore: async (kind) => {
      device.broken = kind;
    },
    store: async () => device.store,
  });
};

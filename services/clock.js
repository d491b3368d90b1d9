import { AppState } from "react-native";
import { instantOf } from "../rules/times";
import { dayOnDevice, deviceTimeZone } from "./deviceLocale";

const MINUTE = 60_000;

export const clock = {
  now: () => new Date().toISOString(),
  today: () => dayOnDevice(new Date()),

  /** The local time, as "HH:MM:SS". Like the day, it follows the system's zone if Intl knows that zone. */
  timeOfDay() {
    const now = new Date();
    try {
      return now.toLocaleTimeString("en-GB", {
        timeZone: deviceTimeZone(),
        hourCycle: "h23",
      });
    } catch {
      return now.toTimeString().slice(0, 8);
    }
  },

  isSmallHours: () =>
    Date.now() < instantOf(clock.today(), "04:00", deviceTimeZone()),

  /**
   * Calls `listener` whenever the day may have changed: on return to the foreground and at each
   * whole minute. Checking each minute catches midnight in every zone, on days of any length, and
   * notices a clock or zone that was changed with the app open.
   */
  watch(listener) {
    let timer;
    const wait = () => {
      timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    };
    const tick = () => {
      clearTimeout(timer);
      listener();
      wait();
    };
    wait();
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && tick(),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};

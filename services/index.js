import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { v4 } from "uuid";
import { tabs } from "../storage/browserTabs";
import { createRepository } from "../storage/repository";
import { clock } from "./clock";
import { readNote, writeNote } from "./faultNotes";
import { files } from "./files";
import { logFault as log } from "./log";

// Haptics can fail on a device that cannot vibrate. That must not show an error after a good save.
const ignore = () => {};

const haptics = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: () =>
    notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};

const orLog = (work) => {
  try {
    return work();
  } catch (error) {
    log(error);
    return "";
  }
};

/** The note of failed reads for the next run (see storage/failedReads.js). If it is lost, the app asks for one more restart. */
const notes = {
  leave: (text) => orLog(() => writeNote(text)),
  take() {
    const text = orLog(readNote);
    if (text) notes.leave("");
    return text;
  },
};

/** Everything that thunks need of the device. */
export const createServices = () => ({
  repository: createRepository(AsyncStorage, { tabs, notes, log }),
  tabs,
  clock,
  files,
  haptics,
  log,
  // Hermes has no global `crypto` for uuid to draw from.
  newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
});

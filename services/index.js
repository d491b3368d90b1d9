import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";
import { createRepository } from "../storage/repository";
import { tabs } from "../storage/tabs";
import { clock } from "./clock";
import { applyDirection } from "./direction";
import { files } from "./files";
import { haptics } from "./haptics";
import { logFault } from "./log";

/** Everything that thunks need of the device. */
export const createServices = () => ({
  repository: createRepository(AsyncStorage, { tabs }),
  tabs,
  clock,
  files,
  haptics,
  log: logFault,
  applyDirection,
  // Hermes has no global `crypto` for uuid to draw from.
  newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
});

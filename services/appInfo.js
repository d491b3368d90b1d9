import Constants from "expo-constants";
import { Platform } from "react-native";

const systemName = () => {
  if (Platform.OS === "ios") return `iOS ${Platform.Version}`;
  if (Platform.OS === "android") return `Android ${Platform.constants.Release}`;
  return "Web";
};

export const appInfo = () => ({
  name: Constants.expoConfig.name,
  version: Constants.expoConfig.version,
  supportEmail: Constants.expoConfig.extra.supportEmail,
  system: systemName(),
});

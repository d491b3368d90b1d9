import Constants from "expo-constants";
import { Platform } from "react-native";

export const appInfo = () => ({
  name: Constants.expoConfig.name,
  version: Constants.expoConfig.version,
  supportEmail: Constants.expoConfig.extra.supportEmail,
  system: Platform.select({
    ios: () => `iOS ${Platform.Version}`,
    android: () => `Android ${Platform.constants.Release}`,
    default: () => "Web",
  })(),
});

import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, I18nManager } from "react-native";

/** Makes the system's own parts, such as the keyboard and the date picker, match the theme. */
export const applyAppearance = (choice, palette) => {
  Appearance.setColorScheme(choice === palette.scheme ? choice : "unspecified");
  setBackgroundColorAsync(palette.ground);
};

/**
 * Sets the writing direction of the system's own controls. That takes effect at the next start, and
 * never in Expo Go. The app's layout does not depend on it, and follows the language at once (see
 * Frame.jsx).
 */
export const applyDirection = ({ rtl }) => {
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
};

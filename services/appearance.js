import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, I18nManager } from "react-native";

/** Makes the system's own parts, such as the keyboard and the date picker, match the theme. */
export const applyAppearance = (choice, palette) => {
  Appearance.setColorScheme(choice === palette.scheme ? choice : "unspecified");
  setBackgroundColorAsync(palette.ground);
};

/**
 * Tells the system's own parts, from the next start on. The layout does not wait for that,
 * which Expo Go undoes: like the icons and the swipe, it follows the language (see Frame.jsx).
 */
export const applyDirection = ({ rtl }) => {
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
};

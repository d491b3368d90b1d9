import { I18nManager } from "react-native";

/**
 * Tells the system's own parts, from the next start on. The layout does not wait for that,
 * which Expo Go undoes: like the icons and the swipe, it follows the language (see Frame.jsx).
 */
export const applyDirection = ({ rtl }) => {
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
};

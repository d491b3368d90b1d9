import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Makes the system's own parts, such as the keyboard and the date picker, match the theme. */
export const applyAppearance = (choice, palette) => {
  Appearance.setColorScheme(choice === palette.scheme ? choice : "unspecified");
  setBackgroundColorAsync(palette.ground);
};

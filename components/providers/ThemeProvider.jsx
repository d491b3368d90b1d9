import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { PALETTES } from "../../constants/theme";
import { selectSettings } from "../../redux/selectors/basics";
import { applyAppearance } from "../../services/appearance";
import { ThemeContext } from "./contexts";

const ThemeProvider = ({ children }) => {
  const choice = useSelector((state) => selectSettings(state).theme);
  const system = useColorScheme();
  const palette = PALETTES[choice] ?? PALETTES[system] ?? PALETTES.light;

  useEffect(() => {
    applyAppearance(choice, palette);
  }, [choice, palette]);

  return (
    <ThemeContext value={palette}>
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;

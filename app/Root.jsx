import { useFonts } from "expo-font";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import DialogProvider from "../components/providers/DialogProvider";
import LocaleProvider from "../components/providers/LocaleProvider";
import ThemeProvider from "../components/providers/ThemeProvider";
import ToastProvider from "../components/providers/ToastProvider";
import Frame from "../components/ui/Frame";
import { ICON_FONT } from "../components/ui/Icon";
import CrashScreen from "./CrashScreen";
import ErrorBoundary from "./ErrorBoundary";
import Navigator from "./Navigator";

const Overlays = ({ children }) => (
  <ToastProvider>
    <DialogProvider>{children}</DialogProvider>
  </ToastProvider>
);

const Root = () => {
  const isOpen = useSelector((state) => state.records !== null);
  // A browser draws a text again when its font arrives. A phone does not.
  const [hasFont, fontError] = useFonts(ICON_FONT);
  if (!isOpen || !(hasFont || fontError || Platform.OS === "web")) return null;

  // The crash screen has dialogs and toasts of its own, since one of those may be what failed.
  const crashed = (error) => (
    <Overlays key="crashed">
      <CrashScreen error={error} />
    </Overlays>
  );

  return (
    <ThemeProvider>
      <LocaleProvider>
        <Frame>
          <ErrorBoundary fallback={crashed}>
            <Overlays>
              <Navigator />
            </Overlays>
          </ErrorBoundary>
        </Frame>
      </LocaleProvider>
    </ThemeProvider>
  );
};

export default Root;

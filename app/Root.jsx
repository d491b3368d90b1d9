import { useFonts } from "expo-font";
import { Component } from "react";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import DialogProvider from "../components/providers/DialogProvider";
import LocaleProvider from "../components/providers/LocaleProvider";
import ThemeProvider from "../components/providers/ThemeProvider";
import ToastProvider from "../components/providers/ToastProvider";
import Frame from "../components/ui/Frame";
import { ICON_FONTS } from "../components/ui/Icon";
import CrashScreen from "./CrashScreen";
import Navigator from "./Navigator";

/** React catches render errors only in a class, and logs them itself. */
class ErrorBoundary extends Component {
  state = { failure: null };

  static getDerivedStateFromError(error) {
    return { failure: { error } };
  }

  render() {
    const { failure } = this.state;
    return failure ? this.props.fallback(failure.error) : this.props.children;
  }
}

const Overlays = ({ children }) => (
  <ToastProvider>
    <DialogProvider>{children}</DialogProvider>
  </ToastProvider>
);

const Root = () => {
  const isOpen = useSelector((state) => state.records !== null);
  // A phone must wait for the icon fonts. A browser redraws its text when they arrive.
  const [hasFont, fontError] = useFonts(ICON_FONTS);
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

import { useSelector } from "react-redux";
import DialogProvider from "../components/providers/DialogProvider";
import LocaleProvider from "../components/providers/LocaleProvider";
import ThemeProvider from "../components/providers/ThemeProvider";
import ToastProvider from "../components/providers/ToastProvider";
import Frame from "../components/ui/Frame";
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
  if (!isOpen) return null;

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

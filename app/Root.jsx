import { useSelector } from "react-redux";
import DialogProvider from "../components/providers/DialogProvider";
import ErrorBoundary from "../components/providers/ErrorBoundary";
import LocaleProvider from "../components/providers/LocaleProvider";
import ThemeProvider from "../components/providers/ThemeProvider";
import Frame from "../components/ui/Frame";
import Toast from "../components/ui/Toast";
import CrashScreen from "./CrashScreen";
import { deferred } from "./deferred";
import Navigator from "./Navigator";

const Celebration = deferred("Celebration");
const BusyOverlay = deferred("BusyOverlay");

const Root = () => {
  const isOpen = useSelector((state) => state.records !== null);
  if (!isOpen) return null;

  return (
    <ThemeProvider>
      <LocaleProvider>
        <Frame>
          <DialogProvider>
            <ErrorBoundary fallback={<CrashScreen />}>
              <Navigator />
              <Celebration />
            </ErrorBoundary>
          </DialogProvider>
          <BusyOverlay />
          <Toast />
        </Frame>
      </LocaleProvider>
    </ThemeProvider>
  );
};

export default Root;

import { hide as hideSplash } from "expo-splash-screen";
import { createContext, useEffect, useState } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useLocale, useTheme } from "../providers/contexts";
import { layout } from "./layout";
import Loading from "./Loading";
import { recordTouch } from "./taps";

/** The height that the keyboard leaves to the app. */
export const FrameHeightContext = createContext(0);

/**
 * The view that holds the whole app. It shrinks above the keyboard, so pinned buttons, dialogs and
 * toasts stay in view.
 */
const Frame = ({ children }) => {
  const colors = useTheme();
  const direction = useLocale().rtl ? "rtl" : "ltr";
  const isBusy = useSelector((state) => state.view.isBusy);
  const [height, setHeight] = useState(0);
  const ground = { backgroundColor: colors.ground };
  useEffect(() => {
    hideSplash();
  }, []);

  return (
    <KeyboardAvoidingView
      testID="frame"
      behavior="padding"
      onStartShouldSetResponderCapture={recordTouch}
      style={[layout.fill, ground]}
    >
      <View
        testID="direction"
        dir={direction}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[layout.fill, Platform.select({ native: { direction } })]}
      >
        <FrameHeightContext value={height}>{children}</FrameHeightContext>
      </View>
      {isBusy && (
        <View
          testID="busy"
          style={[StyleSheet.absoluteFill, styles.veil, ground]}
        >
          <Loading />
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

export default Frame;

const styles = StyleSheet.create({ veil: { opacity: 0.8 } });

import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useLocale, useTheme } from "../providers/contexts";
import { layout } from "./layout";
import Loading from "./Loading";
import { recordTouch } from "./taps";

/** The app's ground. It shrinks above the keyboard, so pinned buttons, dialogs and toasts stay in view. */
const Frame = ({ children }) => {
  const colors = useTheme();
  const direction = useLocale().rtl ? "rtl" : "ltr";
  const isBusy = useSelector((state) => state.view.isBusy);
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
        style={[layout.fill, Platform.select({ native: { direction } })]}
      >
        {children}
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

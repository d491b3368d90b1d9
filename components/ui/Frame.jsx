import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useLocale, useTheme } from "../providers/contexts";

/** The app's ground. It shrinks above the keyboard, so pinned buttons, dialogs and toasts stay in view. */
const Frame = ({ children }) => {
  const colors = useTheme();
  const { rtl } = useLocale();
  useEffect(() => {
    hideSplash();
  }, []);

  return (
    <KeyboardAvoidingView
      testID="frame"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      <View dir={rtl ? "rtl" : "ltr"} style={styles.fill}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

export default Frame;

const styles = StyleSheet.create({ fill: { flex: 1 } });

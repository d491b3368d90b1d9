import { useEffect, useRef } from "react";
import {
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Modal } from "react-native-paper";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";
import { admitsTap } from "../ui/taps";

const MARGIN = 20;
const MAX_WIDTH = 420;

/**
 * Paper's Modal, which its Dialog wraps: only here can the backdrop's spoken name be
 * translated. The cancel button answers false. A tap outside, Back or Escape answers
 * nothing, and is ignored while the dialog `hasUnsavedInput`.
 */
const Dialog = ({
  title,
  onClose,
  cancel,
  hasUnsavedInput,
  buttons,
  children,
}) => {
  const colors = useTheme();
  const { t } = useLocale();
  const box = useRef(null);
  // On iOS, Paper gives `width` to one view and `maxWidth` to another inside it.
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * MARGIN);

  const dismiss = () => !hasUnsavedInput && onClose();

  useEffect(() => {
    if (Platform.OS === "web" && !box.current.contains(document.activeElement))
      box.current.focus();
    return Keyboard.dismiss;
  }, []);

  return (
    <Modal
      visible
      onDismiss={(event) => (!event || admitsTap(box, event)) && dismiss()}
      overlayAccessibilityLabel={t("common.close")}
      theme={{ colors: { backdrop: colors.backdrop } }}
      style={styles.place}
      contentContainerStyle={[
        styles.surface,
        { width, backgroundColor: colors.raised },
      ]}
    >
      <View
        ref={box}
        testID="dialog"
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        onKeyDownCapture={({ key }) => key === "Escape" && dismiss()}
        style={styles.box}
      >
        <Label role="heading" kind="heading">
          {title}
        </Label>
        {children}
        <View style={styles.buttons}>
          <PillButton
            look="soft"
            label={cancel ?? t("common.cancel")}
            onPress={() => onClose(false)}
          />
          {buttons}
        </View>
      </View>
    </Modal>
  );
};

export default Dialog;

const styles = StyleSheet.create({
  place: { padding: MARGIN, alignItems: "center" },
  surface: {
    flexShrink: 1,
    maxHeight: "100%",
    borderRadius: 20,
  },
  box: { flexShrink: 1, padding: 20, gap: 12, outlineWidth: 0 },
  buttons: {
    marginTop: 4,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
  },
});

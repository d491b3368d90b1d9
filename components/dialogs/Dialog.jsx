import { useEffect, useRef } from "react";
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Modal } from "react-native-paper";
import { useClearOfToasts, useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";
import { admitsTap } from "../ui/taps";

const MARGIN = 20;
const MAX_WIDTH = 420;

/**
 * Every dialog ends in one row: first the cancel button, which changes nothing and answers false,
 * and then the `buttons` that act. A tap outside, Back or Escape answers undefined, and is ignored
 * while the dialog `hasUnsavedInput`.
 *
 * This component is built on Paper's Modal, because Paper's Dialog cannot translate the backdrop's
 * spoken name.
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
  const heading = useRef(null);
  useClearOfToasts();
  // On iOS, Paper gives `width` to one view and `maxWidth` to another inside it.
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * MARGIN);

  const dismiss = () => {
    if (!hasUnsavedInput) onClose();
  };
  // Paper passes an event for a tap on the backdrop, and none for Android's Back.
  const onDismiss = (event) => {
    if (!event || admitsTap(box, event)) dismiss();
  };
  const onKeyDown = ({ key }) => {
    if (key === "Escape") dismiss();
  };

  // A phone's screen reader can move to the heading only once the heading is laid out.
  const focusHeading = () => {
    if (Platform.OS !== "web" && heading.current)
      AccessibilityInfo.sendAccessibilityEvent(heading.current, "focus");
  };

  // In a browser the dialog takes the keyboard's focus, unless an input in it already has.
  useEffect(() => {
    if (Platform.OS === "web" && !box.current.contains(document.activeElement))
      box.current.focus();
    return Keyboard.dismiss;
  }, []);

  return (
    <Modal
      visible
      onDismiss={onDismiss}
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
        onKeyDownCapture={onKeyDown}
        style={styles.box}
      >
        <Label
          ref={heading}
          role="heading"
          kind="heading"
          onLayout={focusHeading}
        >
          {title}
        </Label>
        {children}
        <View style={styles.buttons}>
          <PillButton
            look="quiet"
            label={cancel ?? t("common.cancel")}
            onPress={() => onClose(false)}
            style={{ backgroundColor: colors.raised }}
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

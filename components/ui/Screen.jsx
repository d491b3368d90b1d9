import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import { GUTTER, MAX_WIDTH, TARGET } from "../../constants/theme";
import { selectDamage } from "../../redux/selectors/basics";
import { useLocale } from "../providers/contexts";
import DamageNotice from "./DamageNotice";
import IconButton from "./IconButton";
import Label from "./Label";

/**
 * A header, a body and pinned buttons. A tab has a large title, and any other screen has a back
 * button. An `overlay` lies over them all.
 */
const Screen = ({
  title,
  isTab,
  besideTitle,
  actions,
  overlay,
  footer,
  children,
}) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const damage = useSelector(selectDamage);

  return (
    <View
      style={[
        styles.screen,
        { marginTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      {overlay}
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconButton
            testID="back"
            icon="chevron-back"
            label={t("common.back")}
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
        )}
        <Label
          role={title ? "heading" : undefined}
          kind={isTab ? "screen" : "heading"}
          centered={!isTab}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={besideTitle ? styles.shortTitle : styles.title}
        >
          {title}
        </Label>
        {besideTitle && <View style={styles.besideTitle}>{besideTitle}</View>}
        <View style={styles.actions}>{actions}</View>
      </View>
      {damage && <DamageNotice damage={damage} />}
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

export default Screen;

const styles = StyleSheet.create({
  screen: { flex: 1, width: "100%", maxWidth: MAX_WIDTH, alignSelf: "center" },
  header: {
    minHeight: 60,
    paddingHorizontal: 4,
    flexDirection: "row",
    alignItems: "center",
  },
  tabHeader: { paddingHorizontal: GUTTER },
  title: { flex: 1 },
  shortTitle: { flexShrink: 1 },
  besideTitle: { flexGrow: 1, flexDirection: "row" },
  actions: { minWidth: TARGET, flexDirection: "row" },
  body: { flex: 1 },
  footer: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
});

import { StyleSheet, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Label from "./Label";
import Tap from "./Tap";

/** A hairline row. `leading`, `children` and `trailing` are part of its tap, and `controls` stand beside it. */
const Row = ({
  leading,
  title,
  titleKind = "title",
  titleLines = 2,
  detail,
  detailLines,
  trailing,
  controls,
  children,
  ...tap
}) => {
  const colors = useTheme();
  const Body = tap.onPress ? Tap : View;
  return (
    <View style={[styles.row, { borderColor: colors.hairline }]}>
      <Body style={styles.body} {...tap}>
        {leading}
        <View style={styles.texts}>
          <Label kind={titleKind} numberOfLines={titleLines}>
            {title}
          </Label>
          {Boolean(detail) && (
            <Label kind="detail" tone="muted" numberOfLines={detailLines}>
              {detail}
            </Label>
          )}
          {children}
        </View>
        {trailing}
      </Body>
      {controls}
    </View>
  );
};

export default Row;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  body: {
    flex: 1,
    minHeight: TARGET,
    paddingVertical: 12,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  texts: { flex: 1, gap: 3 },
});

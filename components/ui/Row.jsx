import { StyleSheet, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useTheme } from "../providers/contexts";
import Label from "./Label";
import { layout } from "./layout";
import Tap from "./Tap";

/**
 * A hairline row. `leading`, `children` and `trailing` are inside the area that takes its tap, and
 * `controls` stand beside that area.
 */
const Row = ({
  leading,
  title,
  titleKind = "title",
  titleTone,
  titleLines = 2,
  detail,
  detailLines,
  trailing,
  controls,
  children,
  ...tap
}) => {
  const line = [styles.line, { borderColor: useTheme().hairline }];
  const Body = tap.onPress ? Tap : View;
  const heading = {
    kind: titleKind,
    tone: titleTone,
    numberOfLines: titleLines,
  };
  const body = (
    <Body style={[styles.body, controls ? layout.fill : line]} {...tap}>
      {leading}
      {detail || children ? (
        <View style={styles.texts}>
          <Label {...heading}>{title}</Label>
          {Boolean(detail) && (
            <Label kind="detail" tone="muted" numberOfLines={detailLines}>
              {detail}
            </Label>
          )}
          {children}
        </View>
      ) : (
        <Label {...heading} style={styles.title}>
          {title}
        </Label>
      )}
      {trailing}
    </Body>
  );
  return controls ? (
    <View style={[styles.row, line]}>
      {body}
      {controls}
    </View>
  ) : (
    body
  );
};

export default Row;

const styles = StyleSheet.create({
  line: { borderBottomWidth: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    minHeight: TARGET,
    paddingVertical: 11,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  // Without a minimum of 0, a browser lets one long word, such as a link, widen the row.
  title: { flex: 1, minWidth: 0 },
  texts: { flex: 1, gap: 3 },
});

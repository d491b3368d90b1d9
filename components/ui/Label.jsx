import { Platform, StyleSheet, Text } from "react-native";
import { useTheme } from "../providers/contexts";

/** The app's text component. `kind` names a style below, and `tone` a colour of the palette. */
const Label = ({ kind = "body", tone = "text", centered, style, ...rest }) => {
  const colors = useTheme();
  return (
    <Text
      style={[
        centered ? styles.centered : styles.start,
        styles[kind],
        { color: colors[tone] },
        style,
      ]}
      {...rest}
    />
  );
};

export default Label;

const styles = StyleSheet.create({
  // A phone swaps left and right in a mirrored layout by itself. It also gives each paragraph its
  // own direction, which a browser does only with `unicodeBidi`.
  start: Platform.select({
    web: { textAlign: "start", unicodeBidi: "plaintext" },
    default: { textAlign: "left" },
  }),
  centered: { textAlign: "center" },
  figure: { fontSize: 28, fontWeight: "700" },
  screen: { fontSize: 22, fontWeight: "700" },
  heading: { fontSize: 18, fontWeight: "700" },
  title: { fontSize: 16, fontWeight: "600" },
  body: { fontSize: 16 },
  strong: { fontSize: 15, fontWeight: "700" },
  detail: { fontSize: 13 },
  detailBold: { fontSize: 13, fontWeight: "700" },
  fact: { fontSize: 12 },
  factBold: { fontSize: 12, fontWeight: "700" },
  tiny: { fontSize: 11 },
});

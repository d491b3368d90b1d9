import { StyleSheet } from "react-native";
import { GUTTER } from "../../constants/theme";

/** Layout that several screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The quiet button beside a main one. */
  aside: { maxWidth: "50%", paddingHorizontal: 6 },
  gutter: { paddingHorizontal: GUTTER },
  page: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  mirrored: { transform: [{ scaleX: -1 }] },
});

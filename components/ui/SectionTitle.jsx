import { StyleSheet } from "react-native";
import Label from "./Label";

const SectionTitle = (props) => (
  <Label
    role="heading"
    aria-level={2}
    kind="strong"
    style={styles.title}
    {...props}
  />
);

export default SectionTitle;

const styles = StyleSheet.create({ title: { marginTop: 22, marginBottom: 4 } });

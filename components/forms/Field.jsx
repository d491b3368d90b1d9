import { StyleSheet, View } from "react-native";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import Notice from "../ui/Notice";

/** A label above an input, and its error or warning below. */
const Field = ({ label, problem, warning, children }) => {
  const { explain } = useLocale();
  return (
    <View style={styles.field}>
      <Label kind="detailBold" tone="muted">
        {label}
      </Label>
      {children}
      {problem ? (
        <Notice isError>{explain(problem)}</Notice>
      ) : (
        warning && <Notice isWarning>{warning}</Notice>
      )}
    </View>
  );
};

export default Field;

const styles = StyleSheet.create({ field: { gap: 6 } });

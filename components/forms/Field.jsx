import { use, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useClearOfToasts, useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import Notice from "../ui/Notice";
import { FieldListContext } from "./FieldList";

/** A label above an input, and its problem or warning below. A row of inputs shares one field with no label. */
const Field = ({ label, problem, warning, children }) => {
  const { explain } = useLocale();
  const { attempts, problemViews } = use(FieldListContext);
  const box = useRef(null);
  const hasProblem = Boolean(problem);
  useClearOfToasts(hasProblem);

  useEffect(() => {
    if (!hasProblem) return undefined;
    const view = box.current;
    problemViews.add(view);
    return () => problemViews.delete(view);
  }, [hasProblem, problemViews]);

  return (
    <View ref={box} style={styles.field}>
      {label && (
        <Label kind="detailBold" tone="muted">
          {label}
        </Label>
      )}
      {children}
      {hasProblem && (
        // The key makes a screen reader say the problem again at each refused Save.
        <Notice key={attempts} isError>
          {explain(problem)}
        </Notice>
      )}
      {!hasProblem && warning && <Notice isWarning>{warning}</Notice>}
    </View>
  );
};

export default Field;

const styles = StyleSheet.create({ field: { gap: 6 } });

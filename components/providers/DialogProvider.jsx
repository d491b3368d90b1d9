import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DialogContext } from "./contexts";

/** Shows one dialog at a time over the whole app. `Alert` does nothing in a browser. */
const DialogProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const open = useRef({ count: 0, close: null });

  const ask = useCallback(
    (Dialog, props) =>
      new Promise((resolve) => {
        open.current.close?.();
        const key = (open.current.count += 1);
        const onClose = (answer) => {
          if (open.current.count === key) setDialog(null);
          resolve(answer);
        };
        open.current.close = onClose;
        setDialog(<Dialog key={key} {...props} onClose={onClose} />);
      }),
    [],
  );

  const isCovered = dialog !== null;
  return (
    <DialogContext value={ask}>
      <View
        style={styles.app}
        collapsable={false}
        aria-hidden={isCovered}
        inert={isCovered}
      >
        {children}
      </View>
      {dialog}
    </DialogContext>
  );
};

export default DialogProvider;

const styles = StyleSheet.create({ app: { flex: 1 } });

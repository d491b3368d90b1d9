import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRecordsListener } from "../hooks/useRecordsListener";
import { layout } from "../ui/layout";
import { DialogContext } from "./contexts";

const createDialogs = (show) => {
  let open = null;
  let count = 0;
  return {
    ask: (owner, Dialog, props) =>
      new Promise((resolve) => {
        open?.close();
        const close = (answer) => {
          if (open?.close !== close) return;
          open = null;
          show(null);
          resolve(answer);
        };
        open = { owner, close, stillHolds: props?.stillHolds };
        count += 1;
        show(<Dialog key={count} {...props} onClose={close} />);
      }),
    isOpen: () => open !== null,
    withdraw(owner) {
      if (open?.owner === owner) open.close();
    },
    dropStale(records) {
      if (open?.stillHolds && !open.stillHolds(records)) open.close();
    },
  };
};

/**
 * Shows one dialog at a time over its children. (`Alert` does nothing in a browser.)
 * The dialog gets a provider of its own, so a date field in it can open a picker on top.
 */
const DialogProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const [dialogs] = useState(() => createDialogs(setDialog));
  useRecordsListener(dialogs.dropStale);
  const isCovered = dialog !== null;
  return (
    <DialogContext value={dialogs}>
      <View
        style={layout.fill}
        collapsable={false}
        aria-hidden={isCovered}
        inert={isCovered}
      >
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <DialogProvider>{dialog}</DialogProvider>
        </View>
      )}
    </DialogContext>
  );
};

export default DialogProvider;

import { useState } from "react";
import { View } from "react-native";
import { layout } from "../ui/layout";
import { DialogContext } from "./contexts";

const dialogsOn = (show) => {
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
        open = { owner, close };
        show(<Dialog key={(count += 1)} {...props} onClose={close} />);
      }),
    withdraw: (owner) => void (open?.owner === owner && open.close()),
  };
};

/** Shows one dialog at a time over the whole app. `Alert` does nothing in a browser. */
const DialogProvider = ({ children }) => {
  const [dialog, setDialog] = useState(null);
  const [dialogs] = useState(() => dialogsOn(setDialog));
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
      {dialog}
    </DialogContext>
  );
};

export default DialogProvider;

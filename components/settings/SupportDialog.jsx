import { setStringAsync } from "expo-clipboard";

import Dialog from "../dialogs/Dialog";
import { useLocale, useToasts } from "../providers/contexts";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";

const SupportDialog = ({ address, link, onClose }) => {
  const toasts = useToasts();
  const { t } = useLocale();

  const copy = async () => {
    const isCopied = await setStringAsync(address).catch(() => false);
    if (isCopied) toasts.show({ message: "support.copied" });
    else toasts.fail({ reason: "copyFailed" });
  };

  return (
    <Dialog
      title={t("support.title")}
      onClose={onClose}
      cancel={t("common.close")}
      buttons={
        <>
          <PillButton label={t("support.copy")} onPress={copy} />
          {link && (
            <PillButton role="link" href={link} label={t("support.open")} />
          )}
        </>
      }
    >
      <Label tone="muted">{t("support.writeTo")}</Label>
      <Label kind="title" selectable>
        {address}
      </Label>
    </Dialog>
  );
};

export default SupportDialog;

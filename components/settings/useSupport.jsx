import { setStringAsync } from "expo-clipboard";
import { appInfo } from "../../services/appInfo";
import { composeMail } from "../../services/mail";
import Dialog from "../dialogs/Dialog";
import { useDialog, useLocale, useToasts } from "../providers/contexts";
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

/** The mail holds the app version, the OS and the language, and none of the user's data. */
export const useSupport = () => {
  const ask = useDialog();
  const { t, code } = useLocale();
  return async () => {
    const { name, version, system, supportEmail } = appInfo();
    const body = t("support.body", { version, system, language: code });
    const { opened, link } = await composeMail({
      to: supportEmail,
      subject: name,
      body,
    });
    if (!opened) ask(SupportDialog, { address: supportEmail, link });
  };
};

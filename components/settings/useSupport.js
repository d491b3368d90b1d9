import { appInfo } from "../../services/appInfo";
import { composeMail } from "../../services/mail";
import { useDialog, useLocale } from "../providers/contexts";
import SupportDialog from "./SupportDialog";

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

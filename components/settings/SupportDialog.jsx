import { setStringAsync } from "expo-clipboard";
import { useDispatch } from "react-redux";
import { toastShown } from "../../redux/slices/feedback";
import Dialog from "../dialogs/Dialog";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";

const SupportDialog = ({ address, link, onClose }) => {
  const dispatch = useDispatch();
  const { t } = useLocale();

  const copy = async () => {
    const isCopied = await setStringAsync(address).catch(() => false);
    dispatch(
      toastShown(
        isCopied
          ? { message: "support.copied" }
          : { message: "errors.copyFailed", isError: true },
      ),
    );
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

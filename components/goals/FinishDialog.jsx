import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useLocale } from "../providers/contexts";
import { useComplete } from "./useComplete";

/** "Mark goal complete?". A dialog stands outside the navigator, so it is handed the screen's `navigation`. */
const FinishDialog = ({ goal, reason, navigation, onClose }) => {
  const { t } = useLocale();
  const complete = useComplete(goal, navigation);
  return (
    <ConfirmDialog
      title={t("completion.offerTitle")}
      subject={goal.title}
      body={t(`finishReasons.${reason}`)}
      cancel={t("completion.notYet")}
      confirm={t("completion.mark")}
      onClose={(isWanted) => (isWanted ? complete() : onClose())}
    />
  );
};

export default FinishDialog;

import { useState } from "react";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { selectDiary, selectDrafts } from "../../redux/selectors/diary";
import { moveProblem } from "../../rules/diary";
import Dialog from "../dialogs/Dialog";
import DateField from "../forms/DateField";
import FieldList from "../forms/FieldList";
import { useAttempts } from "../forms/useAttempts";
import { useLocale } from "../providers/contexts";
import PillButton from "../ui/PillButton";

/** Asks where the entry of the day `from` should move, and answers with a day that is free. */
const MoveDialog = ({ from, onClose }) => {
  const { t } = useLocale();
  const today = useSelector(selectToday);
  const diary = useSelector(selectDiary);
  const drafts = useSelector(selectDrafts);
  const [to, setTo] = useState(from);
  const problem = moveProblem({ diary, drafts }, { from, to });
  const { attempts, validate } = useAttempts(!problem);

  const move = () => {
    if (validate()) onClose(to);
  };

  return (
    <Dialog
      title={t("diary.moveTo")}
      onClose={onClose}
      buttons={
        <PillButton testID="move" label={t("diary.move")} onPress={move} />
      }
    >
      <FieldList attempts={attempts}>
        <DateField
          testID="move-date"
          label={t("common.date")}
          value={to}
          onChange={setTo}
          problem={problem}
          warning={!problem && to > today && t("diary.futureDate")}
        />
      </FieldList>
    </Dialog>
  );
};

export default MoveDialog;

import { useState } from "react";
import { useSelector } from "react-redux";
import { selectDiary } from "../../redux/selectors/diary";
import { moveProblem } from "../../rules/diary";
import DateField from "../forms/DateField";
import { useSubmit } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import LinkRow from "../ui/LinkRow";
import PillButton from "../ui/PillButton";

/** The one way for a saved entry to change its day. */
const MoveEntry = ({ from, thunkOf, ...outcomes }) => {
  const { t } = useLocale();
  const diary = useSelector(selectDiary);
  const [move, setMove] = useState(null);
  const isOpen = move?.from === from;
  const problem = isOpen ? moveProblem(diary, move) : undefined;
  const submit = useSubmit(() => !problem && thunkOf(move.to), outcomes);

  return isOpen ? (
    <>
      <DateField
        testID="move-date"
        label={t("diary.moveTo")}
        value={move.to}
        onChange={(to) => setMove({ from, to })}
        problem={problem}
      />
      <PillButton
        testID="move"
        look="soft"
        label={t("diary.move")}
        onPress={submit}
      />
    </>
  ) : (
    <LinkRow
      testID="move-entry"
      icon="calendar-outline"
      title={t("diary.moveTo")}
      onPress={() => setMove({ from, to: from })}
    />
  );
};

export default MoveEntry;

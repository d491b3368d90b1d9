import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { saveCheckIn } from "../../redux/thunks/checkIns";
import { selectCountMeasure } from "../../redux/selectors/progress";
import { hasAmount } from "../../rules/amounts";
import { findCheckIn, findTakenBack } from "../../rules/checkIns";
import { lastAmount, takesAmounts, totalWith } from "../../rules/count";
import { decimalMarkOf, readNumber } from "../../rules/numbers";
import { fieldProblems } from "../../rules/validation";
import Dialog from "../dialogs/Dialog";
import FieldList from "../forms/FieldList";
import TextField from "../forms/TextField";
import { useAttempts } from "../forms/useAttempts";
import { useFields } from "../forms/useForm";
import { useSubmit } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import PillButton from "../ui/PillButton";
import AmountField from "./AmountField";

/**
 * A check-in's note and, for a count with a unit, its amount. `input` goes to `saveCheckIn`. The
 * dialog stays open until the check-in is saved, and then answers with the thunk's outcome.
 */
const CheckInDialog = ({ goal, input, onClose }) => {
  const { t, format } = useLocale();
  const { date } = input;
  const stored = useSelector(({ records }) =>
    findCheckIn(records, goal.id, date),
  );
  const takenBack = useSelector(({ view }) =>
    findTakenBack(view.takenBack, goal.id, date),
  );
  const measure = useSelector((state) => selectCountMeasure(state, goal));
  const asksAmount = takesAmounts(goal);

  const [opened] = useState(
    () =>
      stored ??
      takenBack ?? { amount: asksAmount ? lastAmount(measure) : null },
  );
  const { fields, field, changed } = useFields({
    amount: hasAmount(opened) ? format.number(opened.amount) : "",
    note: opened.note ?? "",
  });
  const amount = readNumber(fields.amount, decimalMarkOf(format.number));
  const noteProblem = fieldProblems("checkIns", { note: fields.note }).note;

  // Another browser tab may have saved a note meanwhile. It is kept unless a note was typed here.
  const otherNote = stored?.note !== opened.note && stored?.note;
  const saved = {};
  if (!otherNote || "note" in changed) saved.note = fields.note;
  if (asksAmount) saved.amount = amount.value;
  const replacesNote =
    Boolean(otherNote) && "note" in changed && otherNote !== fields.note.trim();
  const { attempts, validate } = useAttempts(!amount.problem && !noteProblem);
  const submit = useSubmit(
    () => validate() && saveCheckIn({ ...input, fields: saved }),
    { onDone: onClose },
  );

  return (
    <Dialog
      title={goal.title}
      onClose={onClose}
      hasUnsavedInput={Object.keys(changed).length > 0}
      buttons={
        <PillButton
          testID="save"
          label={t(stored ? "common.save" : "checkIn.action")}
          onPress={submit}
        />
      }
    >
      <FieldList
        attempts={attempts}
        style={styles.body}
        contentContainerStyle={styles.fields}
      >
        <Label kind="detail" tone="muted">
          {format.day(date, "full")}
        </Label>
        {asksAmount && (
          <AmountField
            unit={measure.unit}
            problem={amount.problem}
            hint={
              !amount.problem &&
              t("count.makes", {
                figure: format.number(totalWith(measure, date, amount.value)),
                amount: format.amount(measure.target, measure.unit),
              })
            }
            onSubmitEditing={submit}
            {...field("amount")}
          />
        )}
        <TextField
          autoFocus={!asksAmount}
          testID="dialog-input"
          label={t("common.noteOptional")}
          problem={noteProblem}
          warning={replacesNote && t("checkIn.otherNote", { title: otherNote })}
          lines={asksAmount ? 2 : 3}
          {...field("note")}
        />
      </FieldList>
    </Dialog>
  );
};

export default CheckInDialog;

const styles = StyleSheet.create({
  body: { marginTop: -8 },
  fields: { gap: 12 },
});

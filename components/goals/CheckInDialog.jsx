import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { selectMeasure } from "../../redux/selectors/progress";
import { saveCheckIn, toggleCheckIn } from "../../redux/thunks/checkIns";
import { hasAmount } from "../../rules/amounts";
import {
  findCheckIn,
  findTakenBack,
  removalProblem,
} from "../../rules/checkIns";
import {
  isLatest,
  lastAmount,
  measureWith,
  takesAmounts,
} from "../../rules/measure";
import { groupingMarkOf, readDayAmount } from "../../rules/numbers";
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
import AmountFields from "./AmountFields";
import { useMeasureText } from "./useMeasureText";

/** Says what `amount` was read, and where it will leave the count. */
const Reading = ({ measure, date, amount }) => {
  const { t, format } = useLocale();
  const { standingText } = useMeasureText();
  // A total that is unknown, because some check-ins cannot be read, stays unknown.
  const result = standingText(
    measure.total === null ? measure : measureWith(measure, date, amount),
  );
  const read = format.amount(amount, measure.unit);
  return (
    <Label testID="amount-makes" kind="detail" tone="muted">
      {amount === null || isLatest(measure)
        ? result
        : t("count.makes", { amount: read, result })}
    </Label>
  );
};

/**
 * A check-in's note and, if its goal takes one, its amount. `input` goes to the check-in's thunks.
 * The dialog stays open until the change is saved, and then answers with the thunk's outcome.
 */
const CheckInDialog = ({ goal, input, onClose }) => {
  const { t, format } = useLocale();
  const { date } = input;
  const today = useSelector(selectToday);
  const stored = useSelector(({ records }) =>
    findCheckIn(records, goal.id, date),
  );
  const takenBack = useSelector(({ view }) =>
    findTakenBack(view.takenBack, goal.id, date),
  );
  const measure = useSelector((state) => selectMeasure(state, goal));
  const asksAmount = takesAmounts(goal);

  const [wasChecked] = useState(Boolean(stored));
  const [opened] = useState(stored ?? takenBack ?? {});
  const { fields, field, changed } = useFields({
    amount: hasAmount(opened) ? format.number(opened.amount) : "",
    added: "",
    note: opened.note ?? "",
  });
  const amount = readDayAmount(fields, groupingMarkOf(format.number));
  const isRead = amount.value !== undefined;
  const noteProblem = fieldProblems("checkIns", { note: fields.note }).note;

  // Another browser tab may have saved this day meanwhile. What was not typed over here is kept.
  const otherNote = stored?.note !== opened.note && stored?.note;
  const saved = {};
  if (!otherNote || "note" in changed) saved.note = fields.note;
  if (asksAmount && (!stored || "amount" in changed || "added" in changed))
    saved.amount = amount.value;
  const replacesNote =
    Boolean(otherNote) && "note" in changed && otherNote !== fields.note.trim();

  const { attempts, validate } = useAttempts(isRead && !noteProblem);
  const save = useSubmit(
    (more) =>
      validate() && saveCheckIn({ ...input, fields: { ...saved, ...more } }),
    { onDone: onClose },
  );
  const remove = useSubmit(() => toggleCheckIn(input), { onDone: onClose });
  const again = asksAmount && !wasChecked ? lastAmount(measure.steps) : null;

  return (
    <Dialog
      title={goal.title}
      onClose={onClose}
      hasUnsavedInput={Object.keys(changed).length > 0}
      buttons={
        <PillButton
          testID="save"
          label={t(stored ? "common.save" : "checkIn.action")}
          onPress={() => save()}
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
          <AmountFields
            field={field}
            problems={amount.problems}
            canBeAddedTo={wasChecked && !isLatest(measure)}
            unit={measure.unit}
            onSubmitEditing={() => save()}
          />
        )}
        {asksAmount && isRead && (
          <Reading measure={measure} date={date} amount={amount.value} />
        )}
        {again !== null && (
          <PillButton
            testID="amount-again"
            look="soft"
            icon="repeat"
            label={t("count.again", {
              amount: format.amount(again, measure.unit),
            })}
            onPress={() => save({ amount: again })}
            style={styles.button}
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
        {asksAmount && stored && !removalProblem(goal, date, today) && (
          <PillButton
            testID="remove-check-in"
            look="quiet"
            label={t("checkIn.remove")}
            onPress={remove}
            style={[styles.button, styles.remove]}
          />
        )}
      </FieldList>
    </Dialog>
  );
};

export default CheckInDialog;

const styles = StyleSheet.create({
  body: { marginTop: -8 },
  fields: { gap: 12 },
  button: { alignSelf: "flex-start", maxWidth: "100%" },
  remove: { paddingHorizontal: 0, backgroundColor: "transparent" },
});

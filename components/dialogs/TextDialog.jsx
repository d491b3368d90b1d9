import { useState } from "react";
import { fieldProblems } from "../../rules/validation";
import FieldList from "../forms/FieldList";
import TextField from "../forms/TextField";
import { useAttempts } from "../forms/useAttempts";
import { useSubmit } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import PillButton from "../ui/PillButton";
import Dialog from "./Dialog";

/** Edits one text, and stays open until the text is saved. `shape` ([collection, field]) names the rule that it must meet. */
const TextDialog = ({
  title,
  label,
  text,
  shape: [collection, field],
  multiline,
  thunkOf,
  canDelete,
  onClose,
}) => {
  const { t } = useLocale();
  const [typed, setTyped] = useState(text);
  const problem = fieldProblems(collection, { [field]: typed })[field];
  const { attempts, validate } = useAttempts(!problem);
  const submit = useSubmit(() => validate() && thunkOf(typed), {
    onDone: () => onClose(),
  });

  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasUnsavedInput={typed !== text}
      buttons={
        <>
          {canDelete && (
            <PillButton
              look="danger"
              label={t("common.delete")}
              onPress={() => onClose("delete")}
            />
          )}
          <PillButton testID="save" label={t("common.save")} onPress={submit} />
        </>
      }
    >
      <FieldList attempts={attempts}>
        <TextField
          autoFocus
          testID="dialog-input"
          label={label}
          value={typed}
          onChange={setTyped}
          problem={problem}
          lines={multiline ? 3 : 1}
          onSubmitEditing={submit}
        />
      </FieldList>
    </Dialog>
  );
};

export default TextDialog;

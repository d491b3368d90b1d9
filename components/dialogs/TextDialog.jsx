import { useState } from "react";
import { ScrollView } from "react-native";
import { fieldProblems } from "../../rules/validation";
import TextField from "../forms/TextField";
import { useSubmit } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import PillButton from "../ui/PillButton";
import Dialog from "./Dialog";

/** Edits one text, ruled by `shape` ([collection, field]), and stays open until it is saved. */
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
  const submit = useSubmit(() => !problem && thunkOf(typed), {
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
      <ScrollView keyboardShouldPersistTaps="handled">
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
      </ScrollView>
    </Dialog>
  );
};

export default TextDialog;

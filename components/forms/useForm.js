import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { changedFields } from "../../rules/validation";
import { useDiscardQuestion } from "../dialogs/questions";
import { useSubmit } from "../hooks/useAction";

/** A field that is only unfinished is not called wrong before the first Save. */
const UNFINISHED = ["required", "chooseGoal", "invalidDate"];

/**
 * A form's values. `field(name)` gives an input its `value` and `onChange`. An edit saves
 * only what `changed`, so it keeps what another browser tab did to the other fields.
 */
export const useFields = (stored) => {
  const [opened] = useState(stored);
  const [fields, setFields] = useState(stored);
  return {
    fields,
    changed: changedFields(opened, fields),
    field: (name) => ({
      value: fields[name],
      onChange: (value) =>
        setFields((current) => ({ ...current, [name]: value })),
    }),
  };
};

/**
 * Saving and leaving a form. While anything has `changed`, every way out asks "Discard
 * changes?" but `leave`, which goes by `exit` or else back.
 */
export const useForm = ({
  changed,
  problems,
  thunkOf,
  onFailed,
  onDiscard,
  exit,
}) => {
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  const [attempts, setAttempts] = useState(0);
  const isReleased = useRef(false);

  usePreventRemove(Object.keys(changed).length > 0, async ({ data }) => {
    if (!isReleased.current) {
      if (!(await askToDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  const leave = () => {
    isReleased.current = true;
    if (navigation.isFocused()) (exit ?? navigation.goBack)();
  };

  const submit = useSubmit(
    () => {
      if (!Object.keys(problems).length) return thunkOf();
      setAttempts(attempts + 1);
      return null;
    },
    { onDone: leave, onFailed },
  );

  const problemOf = (name) =>
    attempts || !UNFINISHED.includes(problems[name]?.reason)
      ? problems[name]
      : undefined;

  return { submit, leave, problemOf, attempts };
};

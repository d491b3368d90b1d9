import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { changedFields } from "../../rules/validation";
import { KEEP_FOR_LATER, useDiscardQuestion } from "../dialogs/questions";
import { useSubmit } from "../hooks/useAction";
import { useAttempts } from "./useAttempts";

/**
 * These problems only mean that a field is unfinished, so they do not show before the first Save.
 */
const UNFINISHED = ["required", "chooseGoal", "invalidDate", "needsTarget"];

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
 * Saves and leaves a form. While any field has `changed`, going back asks "Discard changes?". A
 * form with `onKeep` also offers to keep the changes for later. `leave` closes the form without
 * asking, by calling `exit` or else by going back. A form that asks a question before it saves
 * passes the answer to `submit`, which hands it to `thunkOf`.
 */
export const useForm = ({
  changed,
  problems,
  thunkOf,
  onFailed,
  onDiscard,
  onKeep,
  exit,
}) => {
  const navigation = useNavigation();
  const askToDiscard = useDiscardQuestion();
  const isValid = Object.keys(problems).length === 0;
  const { attempts, validate } = useAttempts(isValid);
  const mayLeave = useRef(false);

  usePreventRemove(Object.keys(changed).length > 0, async ({ data }) => {
    if (!mayLeave.current) {
      const answer = await askToDiscard({ canKeep: Boolean(onKeep) });
      if (!answer) return;
      if (answer === KEEP_FOR_LATER) onKeep();
      else onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  const leave = () => {
    mayLeave.current = true;
    if (!navigation.isFocused()) return;
    if (exit) exit();
    else navigation.goBack();
  };

  const submit = useSubmit((answer) => validate() && thunkOf(answer), {
    onDone: leave,
    onFailed,
  });

  const problemOf = (name) => {
    const problem = problems[name];
    const isTooEarly = attempts === 0 && UNFINISHED.includes(problem?.reason);
    return isTooEarly ? undefined : problem;
  };

  return { submit, validate, leave, problemOf, attempts };
};

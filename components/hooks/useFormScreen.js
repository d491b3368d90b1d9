import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDiscardGuard } from "./useDiscardGuard";
import { useSubmit } from "./useSubmit";

/** A field that is only unfinished is not called wrong before the first Save. */
const UNFINISHED = ["required", "chooseGoal", "invalidDate"];

/** Saving and leaving a form. `leave` goes without a question, by `exit` or else back. */
export const useFormScreen = ({
  isDirty,
  problems,
  thunkOf,
  onDiscard,
  exit,
}) => {
  const navigation = useNavigation();
  const release = useDiscardGuard(isDirty, onDiscard);
  const [attempts, setAttempts] = useState(0);
  // While a saved form slides away, its own record would count against it.
  const [hasLeft, setHasLeft] = useState(false);

  const leave = () => {
    setHasLeft(true);
    release();
    if (navigation.isFocused()) (exit ?? navigation.goBack)();
  };

  const submit = useSubmit(() => {
    if (!Object.keys(problems).length) return thunkOf();
    setAttempts(attempts + 1);
    return null;
  }, leave);

  const problemOf = (name) =>
    !hasLeft && (attempts || !UNFINISHED.includes(problems[name]?.reason))
      ? problems[name]
      : undefined;

  return { submit, leave, problemOf, attempts };
};

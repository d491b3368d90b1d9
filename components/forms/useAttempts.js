import { useState } from "react";

/** `validate()` returns whether a form can be saved. `attempts` counts the times it could not, for the form's FieldList. */
export const useAttempts = (isValid) => {
  const [attempts, setAttempts] = useState(0);
  const validate = () => {
    if (!isValid) setAttempts(attempts + 1);
    return isValid;
  };
  return { attempts, validate };
};

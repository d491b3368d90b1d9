import { useState } from "react";

/** A form's values. `field(name)` gives an input its `value` and `onChange`. */
export const useFields = (stored, typed = stored) => {
  const [original] = useState(stored);
  const [fields, setFields] = useState(typed);
  return {
    fields,
    isDirty: JSON.stringify(fields) !== JSON.stringify(original),
    field: (name) => ({
      value: fields[name],
      onChange: (value) =>
        setFields((current) => ({ ...current, [name]: value })),
    }),
  };
};

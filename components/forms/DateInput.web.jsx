import { useRef, useState } from "react";
import { useTheme } from "../providers/contexts";
import { inputBox } from "./inputStyle";

/**
 * A picked date is reported at once. A typed date waits for Enter or for the user to leave the
 * field, because someone typing "15" has the 1st there for a moment. A half-typed date is
 * reported as "", which is invalid, so it is never saved as "no date".
 */
const DateInput = ({ label, value, onChange, problem, testID }) => {
  const colors = useTheme();
  const { paddingHorizontal, ...box } = inputBox(colors, problem);
  const [typed, setTyped] = useState(null);
  const isKeyDown = useRef(false);

  const report = ({ target }) => {
    isKeyDown.current = false;
    setTyped(null);
    const day = target.value || (target.validity.badInput ? "" : null);
    if (day !== value) onChange(day);
  };

  return (
    <input
      type="date"
      max="9999-12-31"
      aria-label={label}
      aria-invalid={Boolean(problem)}
      data-testid={testID}
      value={typed ?? value ?? ""}
      onKeyDown={(event) => {
        isKeyDown.current = true;
        if (event.key === "Enter") report(event);
      }}
      onKeyUp={() => {
        isKeyDown.current = false;
      }}
      onChange={(event) => {
        if (isKeyDown.current) setTyped(event.target.value);
        else report(event);
      }}
      onBlur={report}
      style={{
        ...box,
        paddingInline: paddingHorizontal,
        borderStyle: "solid",
        boxSizing: "border-box",
        width: "100%",
        font: "16px system-ui, sans-serif",
        color: colors.text,
        background: "none",
      }}
    />
  );
};

export default DateInput;

import { useTheme } from "../providers/contexts";
import { inputBox } from "./inputStyle";

/** A half-typed date is reported as "", which is invalid, so it is never saved as "no date". */
const DateInput = ({ label, value, onChange, problem, testID }) => {
  const colors = useTheme();
  const { paddingHorizontal, ...box } = inputBox(colors, problem);
  const report = ({ target }) =>
    onChange(target.value || (target.validity.badInput ? "" : null));
  return (
    <input
      type="date"
      max="9999-12-31"
      aria-label={label}
      aria-invalid={Boolean(problem)}
      data-testid={testID}
      value={value ?? ""}
      onChange={report}
      onKeyUp={report}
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

import Label from "../ui/Label";
import ChipRow from "./ChipRow";
import Field from "./Field";

/** A field of chips: see ChipRow for the rest of its props. */
const Chips = ({ hint, problem, children, ...row }) => (
  <Field label={row.label} problem={problem}>
    <ChipRow {...row} />
    {children}
    {hint && (
      <Label kind="detail" tone="muted">
        {hint}
      </Label>
    )}
  </Field>
);

export default Chips;

import { useTheme } from "../providers/contexts";
import Field from "./Field";
import Input from "./Input";
import { inputBox } from "./inputStyle";

const LINE_HEIGHT = 22;

const TextField = ({ problem, lines = 1, onSubmitEditing, ...input }) => {
  const colors = useTheme();
  const height = {
    minHeight: 20 + lines * LINE_HEIGHT,
    maxHeight: 20 + 10 * LINE_HEIGHT,
    textAlignVertical: "top",
  };
  return (
    <Field label={input.label} problem={problem}>
      <Input
        aria-invalid={Boolean(problem)}
        style={[inputBox(colors, problem), lines > 1 && height]}
        {...(lines > 1 ? { multiline: true } : { onSubmitEditing })}
        {...input}
      />
    </Field>
  );
};

export default TextField;

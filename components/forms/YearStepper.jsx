import { useSpokenChange } from "../hooks/useSpokenChange";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import Stepper from "../ui/Stepper";

const YearStepper = ({ value, min = 1, max = 9999, isSmall, onChange }) => {
  const { t, format } = useLocale();
  const name = format.digits(value);
  useSpokenChange(name);
  const arrow = (testID, label, year) => ({
    testID,
    label: t(label),
    size: isSmall ? 18 : undefined,
    disabled: year < min || year > max,
    onPress: () => onChange(year),
  });
  return (
    <Stepper
      back={arrow("year-previous", "common.previousYear", value - 1)}
      forward={arrow("year-next", "common.nextYear", value + 1)}
    >
      <Label
        testID="year-name"
        kind={isSmall ? "strong" : "title"}
        aria-live="polite"
      >
        {name}
      </Label>
    </Stepper>
  );
};

export default YearStepper;

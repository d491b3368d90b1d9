import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import Stepper from "../ui/Stepper";

const YearStepper = ({ value, onChange }) => {
  const { t, format } = useLocale();
  return (
    <Stepper
      back={{
        label: t("common.previousYear"),
        disabled: value <= 1,
        onPress: () => onChange(value - 1),
      }}
      forward={{
        label: t("common.nextYear"),
        disabled: value >= 9999,
        onPress: () => onChange(value + 1),
      }}
    >
      <Label kind="title" aria-live="polite">
        {format.digits(value)}
      </Label>
    </Stepper>
  );
};

export default YearStepper;

import { useSelector } from "react-redux";
import { selectIsChecked } from "../../redux/selectors/checkIns";
import { useCheckIn } from "./useCheckIn";
import { useLocale } from "../providers/contexts";
import { layout } from "../ui/layout";
import PillButton from "../ui/PillButton";

const CheckInButton = ({ goal }) => {
  const toggle = useCheckIn(goal);
  const { t } = useLocale();
  const isChecked = useSelector((state) => selectIsChecked(state, goal.id));
  const look = isChecked
    ? {
        look: "soft",
        icon: "checkmark-circle",
        label: t("checkIn.doneToday"),
        accessibilityHint: t("checkIn.undoHint"),
      }
    : { label: t("checkIn.today") };
  return (
    <PillButton
      testID="check-in-today"
      onPress={() => toggle()}
      style={layout.fill}
      {...look}
    />
  );
};

export default CheckInButton;

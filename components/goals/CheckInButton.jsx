import { useDispatch, useSelector } from "react-redux";
import { selectIsChecked } from "../../redux/selectors/checkIns";
import { toggleCheckIn } from "../../redux/thunks/checkIns";
import { useLocale } from "../providers/contexts";
import { layout } from "../ui/layout";
import PillButton from "../ui/PillButton";

const CheckInButton = ({ goalId }) => {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const isChecked = useSelector((state) => selectIsChecked(state, goalId));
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
      onPress={() => dispatch(toggleCheckIn({ goalId }))}
      style={layout.fill}
      {...look}
    />
  );
};

export default CheckInButton;

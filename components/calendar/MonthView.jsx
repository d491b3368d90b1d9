import { useDispatch, useSelector } from "react-redux";
import { selectMonth } from "../../redux/selectors/calendar";
import { monthChosen } from "../../redux/slices/calendar";
import { turnMonth } from "../../redux/thunks/calendar";
import { useLocale } from "../providers/contexts";
import MonthGrid from "./MonthGrid";
import MonthHeader from "./MonthHeader";

/** A month under its name. The arrows turn it, and so does `Swipe`, which comes from useGestures. */
const MonthView = ({ Swipe, onOpenDay }) => {
  const dispatch = useDispatch();
  const { rtl } = useLocale();
  const month = useSelector(selectMonth);
  const turn = (months) => dispatch(turnMonth(months));
  return (
    <>
      <MonthHeader
        month={month}
        onTurn={turn}
        onJump={(picked) => dispatch(monthChosen(picked))}
      />
      <Swipe onSwipe={(side) => turn(rtl ? side : -side)}>
        <MonthGrid onOpenDay={onOpenDay} />
      </Swipe>
    </>
  );
};

export default MonthView;

import { useDispatch, useSelector } from "react-redux";
import { selectWaitingCount, selectYear } from "../../redux/selectors/goals";
import { showYear } from "../../redux/thunks/goals";
import { useLocale } from "../providers/contexts";
import LinkRow from "../ui/LinkRow";

/** Leads from this year's list to the goals that wait in next year. */
const NextYearRow = () => {
  const dispatch = useDispatch();
  const { say } = useLocale();
  const count = useSelector(selectWaitingCount);
  const year = useSelector(selectYear) + 1;
  if (count === 0) return null;
  return (
    <LinkRow
      testID="next-year-row"
      icon="calendar-outline"
      title={say("goals.waiting", { count, year })}
      onPress={() => dispatch(showYear(year))}
    />
  );
};

export default NextYearRow;

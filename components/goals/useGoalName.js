import { useSelector } from "react-redux";
import { selectSharedTitles } from "../../redux/selectors/goals";
import { useLocale } from "../providers/contexts";

/** Gives `nameOf(goal)`: the goal's title, with its year if a goal of another year has the same title. */
export const useGoalNames = () => {
  const { format } = useLocale();
  const shared = useSelector(selectSharedTitles);
  return ({ title, year }) =>
    shared.has(title) ? `${title} (${format.digits(year)})` : title;
};

/** One goal's name, as `useGoalNames` gives it. With no goal it is undefined. */
export const useGoalName = (goal) => {
  const nameOf = useGoalNames();
  return goal && nameOf(goal);
};

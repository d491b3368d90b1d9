import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { examplesFor } from "../../rules/examples";
import { useLocale } from "../providers/contexts";

/** Gives a function that takes a year, and gives that year's example goals by name. */
export const useExamples = () => {
  const { t } = useLocale();
  const today = useSelector(selectToday);
  return (year) => examplesFor(year, today, (key) => t(`examples.${key}`));
};

import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { selectYear } from "../../redux/selectors/goals";
import { examplesFor } from "../../rules/examples";
import { useLocale } from "../providers/contexts";

/** The example goals by name, for the year that the filter shows. */
export const useExamples = () => {
  const { t } = useLocale();
  const today = useSelector(selectToday);
  const year = useSelector(selectYear);
  return examplesFor(year, today, (key) => t(`examples.${key}`));
};

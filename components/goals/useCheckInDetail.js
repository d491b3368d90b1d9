import { hasAmount } from "../../rules/amounts";
import { useLocale } from "../providers/contexts";

/** A check-in's amount and note as one line, which is empty if it has neither. */
export const useCheckInDetail = (goal, checkIn) => {
  const { listOf, format } = useLocale();
  const { amount, note } = checkIn ?? {};
  const parts = [
    hasAmount({ amount }) && format.amount(amount, goal.count?.unit),
    note,
  ];
  return listOf(parts.filter(Boolean));
};

import { useLocale } from "../providers/contexts";

/** Gives `amountText(number, unit)`, which words an amount as "8.5 km", or as the number alone with no unit. */
export const useAmountText = () => {
  const { format } = useLocale();
  return (number, unit) =>
    unit ? `${format.number(number)} ${unit}` : format.number(number);
};

/** A check-in's amount and note as one line, which is empty if it has neither. */
export const useCheckInDetail = (goal, checkIn) => {
  const { listOf } = useLocale();
  const amountText = useAmountText();
  const { amount, note } = checkIn ?? {};
  const parts = [
    typeof amount === "number" && amountText(amount, goal.count?.unit),
    note,
  ];
  return listOf(parts.filter(Boolean));
};

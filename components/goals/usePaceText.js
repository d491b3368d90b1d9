import { useLocale } from "../providers/contexts";
import { useAmountText } from "./useAmountText";

/** Gives `paceText(lead, unit)`, which words a lead as "32 km ahead", "1 behind" or "On pace". */
export const usePaceText = () => {
  const { t } = useLocale();
  const amountText = useAmountText();
  return (lead, unit) => {
    if (lead === 0) return t("pace.level");
    const amount = amountText(Math.abs(lead), unit);
    return t(lead > 0 ? "pace.ahead" : "pace.behind", { amount });
  };
};

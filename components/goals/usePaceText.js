import { useLocale } from "../providers/contexts";

/** Gives `paceText(lead, unit)`, which words a lead as "32 km ahead", "1 behind" or "On pace". */
export const usePaceText = () => {
  const { t, format } = useLocale();
  return (lead, unit) => {
    if (lead === 0) return t("pace.level");
    const amount = format.amount(Math.abs(lead), unit);
    return t(lead > 0 ? "pace.ahead" : "pace.behind", { amount });
  };
};

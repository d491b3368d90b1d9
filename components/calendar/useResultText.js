import { useLocale } from "../providers/contexts";

/** Gives `resultText(result)`, which words a goal's year as "1,024 km", "21 of 24" or "46 of 49 weeks". */
export const useResultText = () => {
  const { t, format } = useLocale();
  return (result) => {
    if (result === null) return format.number(null);
    const { kind, done, total, unit, per } = result;
    if (kind === "checkIns") return t("counts.checkIns", { count: done });
    if (kind === "periods")
      return t(`periodsMet.${per}`, { done, count: total });
    return unit
      ? format.amount(done, unit)
      : t("common.outOf", { done, total });
  };
};

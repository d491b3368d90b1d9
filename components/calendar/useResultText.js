import { useMeasureText } from "../goals/useMeasureText";
import { useLocale } from "../providers/contexts";

/**
 * Gives `resultText(result)`, which words a goal's year (see rules/yearResults.js) as "1,024 km",
 * "88 to 81.4 kg", "21 of 24" or "46 of 49 weeks".
 */
export const useResultText = () => {
  const { t, format, listOf } = useLocale();
  const { outcomeText } = useMeasureText();
  const tallyText = ({ per, met, judged }) =>
    t(`periodsMet.${per}`, { done: met, count: judged });

  return (result) => {
    if (result === null) return format.number(null);
    const { kind, from, total, target, unit, tallies } = result;
    if (kind === "periods") return listOf(tallies.map(tallyText));
    if (kind === "sum" || kind === "latest")
      return outcomeText({ kind, start: from, total, unit });
    return target
      ? t("common.outOf", { done: total, total: target })
      : t(`counts.${kind}`, { count: total });
  };
};

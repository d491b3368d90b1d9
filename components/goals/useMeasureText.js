import { isLatest } from "../../rules/measure";
import { useLocale } from "../providers/contexts";

/** Gives the functions that word a measure (see rules/measure.js) and its pace. */
export const useMeasureText = () => {
  const { t, format } = useLocale();

  /** The `message` and `values` of "350 of 1,000 km" or "84.2 kg, 4.2 to go". The total is the value `figure`. */
  const standingOf = (measure) => {
    const { total, target, left, unit, isReached } = measure;
    if (!isLatest(measure)) {
      const figure = format.firstAmount(total, unit);
      const amount = format.amount(target, unit);
      return { message: "count.outOf", values: { figure, amount } };
    }
    const figure = format.amount(total, unit);
    const amount = format.firstAmount(isReached ? target : left, unit);
    const message = isReached ? "count.atTarget" : "count.toGo";
    return { message, values: { figure, amount } };
  };

  const standingText = (measure) => {
    const { message, values } = standingOf(measure);
    return t(message, values);
  };

  /** Words what came of a count, as "1,024 km" or "88 to 81.4 kg". */
  const outcomeText = (measure) => {
    const { start, total, unit } = measure;
    const to = format.amount(total, unit);
    if (!isLatest(measure)) return to;
    return t("count.fromTo", { from: format.firstAmount(start, unit), to });
  };

  /** Words a lead as "32 km ahead", "1 behind" or "On pace". A card, which has named the unit, `isBrief`. */
  const leadText = (lead, unit, { isBrief } = {}) => {
    if (lead === 0) return t(isBrief ? "pace.levelInLine" : "pace.level");
    const write = isBrief ? format.firstAmount : format.amount;
    const amount = write(Math.abs(lead), unit);
    return t(lead > 0 ? "pace.ahead" : "pace.behind", { amount });
  };

  return { standingOf, standingText, outcomeText, leadText };
};

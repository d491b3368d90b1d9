// The points of the pace chart. Days are numbers, as in pace.js.
import { dayNumber } from "./days";
import { isLatest, seriesOf } from "./measure";

/** A chart has at most this many steps, however long the history. */
const CHART_STEPS = 90;

/** The total from the first morning to tonight, as points { share, total }. `share` is how far along the line's days a point lies. */
export const chartPoints = (measure, { first, last }, today) => {
  const length = last - first + 1;
  const elapsed = today - first + 1;
  const steps = Math.min(CHART_STEPS, elapsed);
  const totals = new Map();
  for (const { date, total } of seriesOf(measure)) {
    const day = Math.min(elapsed, dayNumber(date) - first + 1);
    totals.set(Math.max(0, Math.ceil((day * steps) / elapsed)), total);
  }
  let total = measure.start;
  const points = Array.from({ length: steps + 1 }, (_, step) => {
    total = totals.get(step) ?? total;
    return { share: (step * elapsed) / (steps * length), total };
  });
  if (!isLatest(measure)) return points;
  // A weight also moves between its check-ins, so the chart joins them and draws no stairs.
  return points.filter(
    (_, step) => totals.has(step) || step === 0 || step === steps,
  );
};

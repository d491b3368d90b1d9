import { checkInsOf } from "./goals";
import { inOrder } from "./lists";

const MAX_DOTS = 10;
const DOTS_BESIDE_MORE = 7;
const MAX_STARS = 2;

/** A month's markers by day: { dots: colours in the goals' order, stars: a count, pen }. */
export const monthMarkers = (records, month, today) => {
  const [first, last] = [`${month}-01`, `${month}-31`];
  const markers = {};
  const mark = (dated, apply) => {
    for (const { date } of dated) {
      if (date >= first && date <= last)
        apply((markers[date] ??= { dots: [], stars: 0, pen: false }));
    }
  };
  for (const goal of inOrder(records.goals)) {
    mark(
      checkInsOf(records, goal.id).filter(({ date }) => date <= today),
      (marker) => marker.dots.push(goal.color),
    );
  }
  mark(records.achievements, (marker) => (marker.stars += 1));
  mark(records.diary ?? [], (marker) => (marker.pen = true));
  return markers;
};

/** What a cell draws. Where markers cannot fit, the last give way to "+N". */
export const fitMarkers = ({ dots, stars }) => {
  const shownDots =
    dots.length > MAX_DOTS ? dots.slice(0, DOTS_BESIDE_MORE) : dots;
  const shownStars = stars > MAX_STARS ? 1 : stars;
  return {
    dots: shownDots,
    moreDots: dots.length - shownDots.length,
    stars: shownStars,
    moreStars: stars - shownStars,
  };
};

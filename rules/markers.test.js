import { fitMarkers } from "./markers";

test("ten dots and two stars fit, and one more of either gives way", () => {
  expect(fitMarkers({ dots: Array(10), stars: 2 })).toMatchObject({
    moreDots: 0,
    stars: 2,
    moreStars: 0,
  });
  expect(fitMarkers({ dots: Array(11), stars: 3 })).toMatchObject({
    moreDots: 4,
    stars: 1,
    moreStars: 2,
  });
});

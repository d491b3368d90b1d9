import { GOAL_COLORS } from "./choices";
import { PALETTES, solidOf, washOf } from "./theme";

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const contrast = (...colors) => {
  const [dark, light] = colors.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
};

const TEXT_ON = {
  ground: ["text", "muted", "primary", "error"],
  raised: ["text", "muted", "error"],
  tint: ["text", "muted", "primary"],
  banner: ["text"],
  primary: ["onPrimary"],
  error: ["ground"],
  text: ["ground", "banner"],
};

test.each(Object.values(PALETTES))(
  "$scheme: text has a contrast of 4.5, and graphics of 3",
  (palette) => {
    const pairs = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
      inks.map((ink) => [ground, ink]),
    );
    expect(
      pairs.filter(
        (pair) => contrast(...pair.map((name) => palette[name])) < 4.5,
      ),
    ).toEqual([]);
    const graphics = [
      ...Object.values(GOAL_COLORS),
      palette.star,
      palette.flame,
      palette.outline,
    ];
    expect(
      graphics.filter((color) => contrast(color, palette.ground) < 3),
    ).toEqual([]);
  },
);

test.each(Object.values(PALETTES))(
  "$scheme: text reads on a goal's colours, and on any that a file may bring",
  (palette) => {
    const own = [...Object.values(GOAL_COLORS), palette.star];
    const pairs = [
      ...[...own, "#fff", "#0008", "#ffff0080"].map((color) => [
        solidOf(color, palette),
        palette.ground,
      ]),
      ...own.flatMap((color) =>
        [palette.text, palette.muted].map((ink) => [
          washOf(color, palette),
          ink,
        ]),
      ),
      [washOf(palette.error, palette), palette.error],
    ];
    expect(pairs.filter((pair) => !(contrast(...pair) >= 4.5))).toEqual([]);
  },
);

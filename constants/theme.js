// Text never sits on `accent`: white on it has a contrast of only 3.3.
export const PALETTES = {
  light: {
    scheme: "light",
    ground: "#FFFFFF",
    raised: "#FFFFFF",
    text: "#14201B",
    muted: "#5F6B66",
    accent: "#1BA26E",
    primary: "#00794F",
    onPrimary: "#FFFFFF",
    tint: "#E0F2E9",
    banner: "#B8E2D2",
    hairline: "#EEEEEE",
    track: "#E1E5E3",
    outline: "#87938E",
    star: "#AD7500",
    flame: "#E8590C",
    error: "#C62828",
    backdrop: "rgba(0, 0, 0, 0.45)",
  },
  dark: {
    scheme: "dark",
    ground: "#101614",
    raised: "#1B2421",
    text: "#ECF2EF",
    muted: "#9BA8A2",
    accent: "#4CD3A0",
    primary: "#4CD3A0",
    onPrimary: "#06281B",
    tint: "#17332A",
    banner: "#225A43",
    hairline: "#26302C",
    track: "#333F3A",
    outline: "#6B7873",
    star: "#F2C14E",
    flame: "#FF7A33",
    error: "#FF8A80",
    backdrop: "rgba(0, 0, 0, 0.65)",
  },
};

/** Red, green and blue of #rgb or #rrggbb. A restored colour's alpha is ignored. */
const channelsOf = (hex) =>
  hex
    .match(hex.length < 6 ? /\w/g : /\w\w/g)
    .slice(0, 3)
    .map((digits) => parseInt(digits.padEnd(2, digits), 16));

const mix = (color, other, share) => {
  const base = channelsOf(other);
  const digits = channelsOf(color).map((channel, index) =>
    Math.round(channel * share + base[index] * (1 - share))
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${digits.join("")}`;
};

/** WCAG's relative luminance. 3294.6 is its 12.92, times 255. */
const luminanceOf = (color) => {
  const [red, green, blue] = channelsOf(color).map((channel) =>
    channel <= 10 ? channel / 3294.6 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** A faint background in `color`, on which the palette's text colours stay readable. */
export const washOf = (color, palette) =>
  mix(color, palette.ground, palette.scheme === "dark" ? 0.16 : 0.11);

/**
 * A solid background in `color`, for text in the palette's `ground` colour. `color` is mixed with
 * the palette's `text` colour until the contrast reaches 4.5.
 */
export const solidOf = (color, palette) => {
  const ink = luminanceOf(palette.ground) + 0.05;
  for (let share = 1; ; share -= 0.05) {
    const solid = mix(color, palette.text, share);
    const ratio = (luminanceOf(solid) + 0.05) / ink;
    if (Math.max(ratio, 1 / ratio) >= 4.5) return solid;
  }
};

/** The side margin of every screen. */
export const GUTTER = 16;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** Screens stay this narrow on a tablet or a desktop. */
export const MAX_WIDTH = 680;

export const TAB_BAR_HEIGHT = 62;

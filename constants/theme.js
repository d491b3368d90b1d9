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
    outline: "#87938E",
    star: "#B87D00",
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
    banner: "#1D4435",
    hairline: "#26302C",
    outline: "#6B7873",
    star: "#F2C14E",
    flame: "#FF7A33",
    error: "#FF8A80",
    backdrop: "rgba(0, 0, 0, 0.65)",
  },
};

/** The side margin of every screen. */
export const GUTTER = 16;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** Screens stay this narrow on a tablet or a desktop. */
export const MAX_WIDTH = 680;

export const TAB_BAR_HEIGHT = 62;
export const ADD_BUTTON_SIZE = 56;

/** The room that the floating add button takes at the end of a list. */
export const ADD_BUTTON_ROOM = ADD_BUTTON_SIZE + 2 * GUTTER;

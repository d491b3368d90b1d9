export const CATEGORY_ICONS = {
  habit: "repeat",
  fitness: "barbell-outline",
  learning: "school-outline",
  health: "heart-outline",
  other: "flag-outline",
};
export const CATEGORIES = Object.keys(CATEGORY_ICONS);

/** Each colour has a contrast of 3 or more on both the light and the dark background. */
export const GOAL_COLORS = {
  green: "#1BA26E",
  purple: "#8B5CF6",
  blue: "#1E88E5",
  orange: "#E8650C",
  teal: "#0E9AA7",
  pink: "#D946B8",
  olive: "#869400",
  brown: "#965E14",
  indigo: "#5860B0",
  plum: "#A04874",
  grey: "#76858F",
  red: "#F43F5E",
};

/** New goals take these in turn. Grey looks like a miss and red like a warning, so neither is given by default. */
export const DEFAULT_COLORS = Object.values(GOAL_COLORS).filter(
  (color) => color !== GOAL_COLORS.grey && color !== GOAL_COLORS.red,
);

export const RHYTHM_KINDS = ["day", "week", "month", "any"];

export const PAUSE_KINDS = ["time_off", "set_aside", "completed"];

/** Either a count's amounts add up, or the latest one counts. */
export const COUNT_KINDS = ["sum", "latest"];

/** Moods 1 to 5. */
export const MOOD_FACES = ["😞", "🙁", "😐", "🙂", "😄"];

export const THEMES = ["system", "light", "dark"];

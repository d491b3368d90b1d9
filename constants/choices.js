export const CATEGORY_ICONS = {
  habit: "repeat",
  fitness: "barbell-outline",
  learning: "school-outline",
  health: "heart-outline",
  other: "flag-outline",
};
export const CATEGORIES = Object.keys(CATEGORY_ICONS);

/** Each has a contrast of 3 or more on both grounds. */
export const GOAL_COLORS = {
  green: "#1BA26E",
  purple: "#8B5CF6",
  red: "#F43F5E",
  blue: "#1E88E5",
  orange: "#E8650C",
  teal: "#0E9AA7",
  pink: "#D946B8",
  grey: "#76858F",
};

/** Moods 1 to 5. */
export const MOOD_FACES = ["😞", "🙁", "😐", "🙂", "😄"];

export const THEMES = ["system", "light", "dark"];

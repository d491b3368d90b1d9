export const CATEGORY_ICONS = {
  habit: "repeat",
  fitness: "barbell-outline",
  learning: "school-outline",
  health: "heart-outline",
  other: "flag-outline",
};
export const CATEGORIES = Object.keys(CATEGORY_ICONS);

/** Each has a contrast of 3 or more on both grounds. New goals take them in turn, and red, which warns, last. */
export const GOAL_COLORS = {
  green: "#1BA26E",
  purple: "#8B5CF6",

  blue: "#1E88E5",
  orange: "#E8650C",
  teal: "#0E9AA7",
  pink: "#D946B8",
  grey: "#76858F",
  red: "#F43F5E",
};

/** The first launch's examples. Their titles are under `examples` in the locale files. */
export const EXAMPLES = {
  meditate: { category: "habit", color: GOAL_COLORS.purple },
  run: { category: "fitness", color: GOAL_COLORS.green, daysPerWeek: 3 },
  read: { category: "learning", color: GOAL_COLORS.blue },
  cook: { category: "health", color: GOAL_COLORS.orange, daysPerWeek: 5 },
};

/** Moods 1 to 5. */
export const MOOD_FACES = ["😞", "🙁", "😐", "🙂", "😄"];

export const THEMES = ["system", "light", "dark"];

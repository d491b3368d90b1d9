/** A streak is null while some check-ins cannot be read. */
export const streakText = (t, streak) =>
  streak === null ? "–" : t("common.days", { count: streak });

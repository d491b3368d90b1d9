/** Text lengths, in code points. */
export const MAX_LENGTH = {
  title: 100,
  description: 500,
  note: 200,
  unit: 12,
  diary: 5000,
};

/** How many days before today a check-in can still be added or removed. */
export const WINDOW_DAYS = 7;

/** A card asks "Did it yesterday?" if yesterday alone broke a streak of at least this many days. */
export const RESCUE_DAYS = 3;

/** The streaks that are landmarks. */
export const LANDMARKS = {
  days: [7, 30, 100, 365],
  weeks: [4, 12, 26, 52],
  months: [3, 6, 12],
};

/** The most days that a rhythm can ask of a week, and of a month. */
export const MAX_TIMES = { week: 6, month: 20 };

/** The largest amount or target. */
export const MAX_NUMBER = 999_999_999;

/** This many sub-goals have landmarks and, with a target date, a pace. */
export const MIN_SUB_GOALS_TO_MEASURE = 10;

/** Sub-goals in one "Add several". A goal may have any number. */
export const MAX_AT_ONCE = 1000;

/** The largest file that Restore takes on a phone. Android's database has the same limit. */
export const MAX_BACKUP_MB = 256;

/** The list mentions Backup after this many days without one. */
export const BACKUP_DUE_DAYS = 30;

/** The list offers to look back on a year in which the user had a goal for this many days. */
export const LOOK_BACK_DAYS = 14;

/** The list offers the reminder after check-ins on this many days. */
export const REMINDER_OFFER_DAYS = 3;

/** Reminders are planned for this many days, today included. iOS keeps 64 at most. */
export const REMINDER_PLAN_DAYS = 30;

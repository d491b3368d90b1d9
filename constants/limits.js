/** Text lengths, in code points. */
export const MAX_LENGTH = {
  title: 100,
  description: 500,
  note: 200,
  diary: 5000,
};

/** How many days before today a check-in can still be added, edited or undone. */
export const WINDOW_DAYS = 7;

/** A run this long, broken by yesterday alone, gets the offer to mend it. */
export const RESCUE_DAYS = 3;

/** Runs that the app offers to star. */
export const LANDMARKS = { days: [7, 30, 100, 365], weeks: [4, 12, 26, 52] };

/** Sub-goals in one "Add several". A goal may have any number. */
export const MAX_AT_ONCE = 1000;

/** Restore takes as much as Android's database may hold. */
export const MAX_BACKUP_MB = 256;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

/** The list mentions Backup after this many days without one. */
export const BACKUP_DUE_DAYS = 30;

/** Text lengths, in code points. */
export const MAX_LENGTH = {
  title: 100,
  description: 500,
  note: 200,
  diary: 5000,
};

/** How many days before today a check-in can still be added, edited or undone. */
export const WINDOW_DAYS = 7;

export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

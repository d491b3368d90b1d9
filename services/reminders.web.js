/** A browser has no reminder. */
export const reminders = null;

// The quiet rows on top of the Active list. Dismissing one stores { id, date } in `local`.
import {
  BACKUP_DUE_DAYS,
  LOOK_BACK_DAYS,
  REMINDER_OFFER_DAYS,
} from "../constants/limits";
import {
  daysBetween,
  earliest,
  lastDayOfYear,
  localDayOf,
  yearOf,
} from "./days";

export const dismissalOf = (id, today) => ({ id, date: today });

export const dismiss = (_records, id, { today }) => ({
  put: { local: [dismissalOf(id, today)] },
});

const dismissedOn = (local, id) =>
  local.find((record) => record.id === id)?.date;

const ageOn = (day, { createdAt }) => daysBetween(localDayOf(createdAt), day);

/**
 * A backup is due once some goal or entry is 30 days old, unless a backup was made or the row
 * was dismissed in the last 30 days. Entries count only once the diary has been read.
 */
export const isBackupDue = ({ goals, diary, settings, local }, today) => {
  // After travel, a stored day can be tomorrow. A day further ahead came from a fast clock.
  const isRecent = (day) => {
    const age = daysBetween(day, today);
    return age >= -1 && age < BACKUP_DUE_DAYS;
  };
  const { lastBackupAt } = settings;
  if (lastBackupAt && isRecent(localDayOf(lastBackupAt))) return false;

  const dismissed = dismissedOn(local, "backup");
  if (dismissed && isRecent(dismissed)) return false;

  const isOld = (record) => ageOn(today, record) >= BACKUP_DUE_DAYS;
  return goals.some(isOld) || (diary ?? []).some(isOld);
};

/**
 * The year that the list offers to look back on, from that year's 20 December through the next
 * January. It is null at other times, once the row is dismissed, and for someone who has not had a
 * goal for two weeks of that year.
 */
export const yearToLookBackOn = ({ goals, local }, today) => {
  const isJanuary = today.slice(5, 7) === "01";
  const year = isJanuary ? yearOf(today) - 1 : yearOf(today);
  const isInSeason = (day) =>
    day >= `${year}-12-20` && day <= `${year + 1}-01-31`;
  if (!isInSeason(today)) return null;

  const dismissed = dismissedOn(local, "year");
  if (dismissed && isInSeason(dismissed)) return null;

  const lastDay = earliest(today, lastDayOfYear(year));
  const hasHistory = goals.some(
    (goal) => goal.year <= year && ageOn(lastDay, goal) >= LOOK_BACK_DAYS,
  );
  return hasHistory ? year : null;
};

/**
 * The reminder is offered after check-ins on three days, until it is dismissed or turned on.
 * Today is not one of the three, so that a check never pushes the cards down under the finger.
 */
export const isReminderOffered = ({ checkIns, local }, today) => {
  if (dismissedOn(local, "reminder")) return false;
  const days = new Set();
  for (const goalCheckIns of checkIns.values()) {
    for (const { date } of goalCheckIns) {
      if (date < today) days.add(date);
      if (days.size >= REMINDER_OFFER_DAYS) return true;
    }
  }
  return false;
};

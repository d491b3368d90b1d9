// The quiet rows on top of the list. Dismissing one stores { id, date } in `local`.
import { BACKUP_DUE_DAYS } from "../constants/limits";
import { daysBetween, localDayOf, yearOf } from "./days";

const dismissedOn = (local, id) => local.find((it) => it.id === id)?.date;

/** Counted from the latest backup or dismissal, or else from the first goal or entry. */
export const isBackupDue = ({ goals, diary, settings, local }, today) => {
  const created = goals
    .concat(diary?.[0] ?? [])
    .map(({ createdAt }) => createdAt);
  if (!created.length) return false;
  const oldest = created.reduce((a, b) => (b < a ? b : a));
  return [
    localDayOf(settings.lastBackupAt ?? oldest),
    dismissedOn(local, "backup"),
  ].every((day) => !day || daysBetween(day, today) >= BACKUP_DUE_DAYS);
};

/** From 20 December through January, the year that is ending, if it had goals. */
export const yearToLookBackOn = ({ goals, local }, today) => {
  const year = yearOf(today) - (today.slice(5, 7) === "01" ? 1 : 0);
  const isInSeason = (day) => day >= `${year}-12-20` && day < `${year + 1}-02`;
  return isInSeason(today) &&
    !isInSeason(dismissedOn(local, "year")) &&
    goals.some((goal) => goal.year <= year)
    ? year
    : null;
};

import { readToday } from "./perform";

export const openRecords =
  (needs) =>
  (_dispatch, _getState, { repository }) =>
    repository.open(needs);

/** Opens the store and follows the clock and other tabs. Returns the function that stops. */
export const start =
  () =>
  (dispatch, _getState, { clock, tabs }) => {
    dispatch(openRecords());
    const stops = [
      clock.watch(() => dispatch(readToday())),
      tabs?.onChange(() => dispatch(openRecords())),
    ];
    return () => stops.forEach((stop) => stop?.());
  };

/** If the attempt cannot be recorded, the direction changes at the next start instead. */
export const adoptDirection =
  (locale) =>
  (_dispatch, _getState, { applyDirection, repository }) =>
    applyDirection(locale, repository).catch(() => {});

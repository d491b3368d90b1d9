import { readToday } from "./perform";

const SETTLE_MS = 300;

export const openRecords =
  (needs) =>
  (_dispatch, _getState, { repository }) =>
    repository.open(needs);

/** Opens the store and follows the clock and other tabs. Returns the function that stops. */
export const start =
  () =>
  (dispatch, _getState, { clock, tabs, repository }) => {
    dispatch(openRecords());
    const timer = setTimeout(repository.settle, SETTLE_MS);
    const stops = [
      () => clearTimeout(timer),
      clock.watch(() => dispatch(readToday())),
      tabs?.onChange(() => dispatch(openRecords())),
    ];
    return () => stops.forEach((stop) => stop?.());
  };

import { readToday } from "./perform";

/** Tidying up loads the file library, which the first screen does not need. */
const TIDY_UP_AFTER_MS = 300;

export const openRecords =
  (needs) =>
  (_dispatch, _getState, { repository }) =>
    repository.open(needs);

/** Opens the store, and follows the clock and other browser tabs. Returns the function that stops doing so. */
export const start =
  () =>
  (dispatch, _getState, { clock, tabs, repository }) => {
    dispatch(openRecords());
    const timer = setTimeout(repository.tidyUp, TIDY_UP_AFTER_MS);
    const stopClock = clock.watch(() => dispatch(readToday()));
    const stopTabs = tabs?.onChange(() => dispatch(openRecords()));
    return () => {
      clearTimeout(timer);
      stopClock();
      stopTabs?.();
    };
  };

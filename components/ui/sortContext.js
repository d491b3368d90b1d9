import { createContext } from "react";

/** Inside a SortableList row: `drag()` lifts the row, and `step(by)` moves it. */
export const SortContext = createContext(null);

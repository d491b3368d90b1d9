/** A phone runs one copy of the app, so there is nobody to take turns with. */
export const tabs = null;

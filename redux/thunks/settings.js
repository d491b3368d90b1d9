import { perform } from "./perform";

const withSettings = ({ settings }, changed) => ({
  put: { settings: [{ ...settings, ...changed }] },
});

export const changeSettings = (changed) => perform(withSettings, changed);

const dismissed = (_records, id, { today }) => ({
  put: { local: [{ id, date: today }] },
});

export const dismissNotice = (id) => perform(dismissed, id);

import { perform } from "./perform";

const withSettings = ({ settings }, changed) => ({
  put: { settings: [{ ...settings, ...changed }] },
});

export const changeSettings = (changed) => perform(withSettings, changed);

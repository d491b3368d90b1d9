import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

const ATTEMPT = "direction";

/**
 * A phone changes direction only when the app reloads. The attempt is recorded
 * first, so that a host that ignores it (Expo Go can) does not reload for ever.
 */
export const applyDirection = async ({ rtl }, repository) => {
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  const attempt = await repository.get("local", ATTEMPT);
  if (I18nManager.isRTL === rtl) {
    if (attempt) await repository.remove("local", ATTEMPT);
  } else if (attempt?.rtl !== rtl) {
    await repository.put("local", { id: ATTEMPT, rtl });
    await reloadAppAsync();
  }
};

import { useLocale } from "../providers/contexts";

/** The translated `words` that the thunks of Backup, Restore and Unlock take. */
export const useRecoveryWords = () => {
  const { t } = useLocale();
  return { recoveredTitle: t("backup.recoveredGoal") };
};

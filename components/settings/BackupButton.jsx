import { useLocale } from "../providers/contexts";
import PillButton from "../ui/PillButton";
import { useBackup } from "./useBackup";

const BackupButton = () => {
  const { t } = useLocale();
  return (
    <PillButton
      testID="backup"
      look="soft"
      label={t("backup.title")}
      onPress={useBackup()}
    />
  );
};

export default BackupButton;

import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { yearOpened } from "../../redux/slices/calendar";
import { dismissNotice } from "../../redux/thunks/settings";
import { isBackupDue, yearToLookBackOn } from "../../rules/notices";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import { useBackup } from "../settings/useBackup";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

const QuietRow = ({ id, icon, ...row }) => {
  const { t } = useLocale();
  const dismiss = useAction(() => dismissNotice(id));
  return (
    <Row
      testID={`${id}-notice`}
      leading={<Icon name={icon} size={18} tone="primary" />}
      titleKind="detail"
      titleLines={0}
      controls={
        <IconButton
          testID={`${id}-notice-dismiss`}
          icon="close"
          size={18}
          tone="muted"
          label={t("common.dismiss")}
          onPress={dismiss}
        />
      }
      {...row}
    />
  );
};

const BackupRow = () => {
  const { t } = useLocale();
  const backUp = useBackup();
  return (
    <QuietRow
      id="backup"
      icon="share-outline"
      title={t("backup.due")}
      onPress={backUp}
    />
  );
};

const YearRow = ({ year }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { say } = useLocale();
  const open = () => {
    dispatch(yearOpened(year));
    navigation.navigate("calendar");
  };
  return (
    <QuietRow
      id="year"
      icon="sparkles-outline"
      title={say("goals.lookBack", { year })}
      titleKind="detailBold"
      onPress={open}
    />
  );
};

/** The dismissible rows on top of the Active list. */
const Notices = () => {
  const isDue = useSelector(({ records, today }) =>
    isBackupDue(records, today),
  );
  const year = useSelector(({ records, today }) =>
    yearToLookBackOn(records, today),
  );
  return (
    <>
      {year && <YearRow year={year} />}
      {isDue && <BackupRow />}
    </>
  );
};

export default Notices;

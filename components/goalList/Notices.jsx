import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { yearOpened } from "../../redux/slices/calendar";
import { openRecords } from "../../redux/thunks/lifecycle";
import { dismissNotice } from "../../redux/thunks/settings";
import {
  isBackupDue,
  isReminderOffered,
  yearToLookBackOn,
} from "../../rules/notices";
import { reminders } from "../../services/reminders";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import { useChooseReminderTime } from "../reminder/useChooseReminderTime";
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

/** Taking the offer ends in Settings, whose row shows the time or says that permission was refused. */
const ReminderRow = () => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const chooseTime = useChooseReminderTime({
    onChosen: () => navigation.navigate("settings"),
  });
  return (
    <QuietRow
      id="reminder"
      icon="notifications-outline"
      title={t("reminder.offer")}
      onPress={chooseTime}
    />
  );
};

const useNoticeRule = (rule) =>
  useSelector(({ records, today }) => rule(records, today));

/** The dismissible rows on top of the Active list. */
const Notices = () => {
  const dispatch = useDispatch();
  const hasGoals = useSelector((state) => state.records.goals.length > 0);
  const year = useNoticeRule(yearToLookBackOn);
  const showsBackup = useNoticeRule(isBackupDue);
  const showsReminder = useNoticeRule(isReminderOffered) && reminders !== null;

  // The diary is not read at start. With no goals, only it can say whether a backup is due.
  useEffect(() => {
    if (!hasGoals) dispatch(openRecords(["diary"]));
  }, [hasGoals, dispatch]);

  return (
    <>
      {year !== null && <YearRow year={year} />}
      {showsBackup && <BackupRow />}
      {showsReminder && <ReminderRow />}
    </>
  );
};

export default Notices;

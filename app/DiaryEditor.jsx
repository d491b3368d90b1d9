import EntryForm from "../components/diary/EntryForm";
import { useDiary } from "../components/diary/useDiary";
import { useLocale } from "../components/providers/contexts";
import Loading from "../components/ui/Loading";
import Screen from "../components/ui/Screen";

/** Opens the entry of `date`, or of today. The form waits for the diary, so that no entry looks blank. */
const DiaryEditor = ({ route: { params } }) => {
  const { t } = useLocale();
  return useDiary() ? (
    <EntryForm {...params} />
  ) : (
    <Screen title={t("diary.entry")}>
      <Loading />
    </Screen>
  );
};

export default DiaryEditor;

import { useEffect, useState } from "react";
import { useDispatch, useStore } from "react-redux";
import ConfirmDialog from "../components/dialogs/ConfirmDialog";
import EntryForm from "../components/diary/EntryForm";
import { useStableCallback } from "../components/hooks/useStableCallback";
import { useDialog, useLocale } from "../components/providers/contexts";
import Loading from "../components/ui/Loading";
import Screen from "../components/ui/Screen";
import { selectDiary } from "../redux/selectors/diary";
import { keepDraft, readDraft } from "../redux/thunks/diary";
import { entryOn } from "../rules/diary";

/**
 * Opens the entry of `date`, or of today. The form waits for the diary and the draft,
 * so that neither is written over. The one draft comes back by itself, unless
 * another day was asked for: then the user chooses.
 */
const DiaryEditor = ({ navigation, route: { params } }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const ask = useDialog();
  const { t, format } = useLocale();
  const [subject, setSubject] = useState(null);

  const openDate = (date) => {
    dispatch(keepDraft(null));
    setSubject({ date, entry: entryOn(selectDiary(store.getState()), date) });
  };

  const begin = useStableCallback(async (draft) => {
    const date = params.date ?? store.getState().today;
    if (!draft) return openDate(date);
    const entry = selectDiary(store.getState()).find(
      ({ id }) => id === draft.entryId,
    );
    const draftDate = entry?.date ?? (draft.fields.date || date);
    const keepsDraft =
      !params.date ||
      draftDate === date ||
      (await ask(ConfirmDialog, {
        title: t("diary.draftTitle"),
        body: t("diary.draftBody", { date: format.day(draftDate, "medium") }),
        confirm: t("discard.keep"),
        cancel: t("discard.confirm"),
      }));
    if (keepsDraft) return setSubject({ date: draftDate, entry, draft });
    return keepsDraft === false ? openDate(date) : navigation.goBack();
  });

  useEffect(() => {
    let isOpen = true;
    dispatch(readDraft()).then((draft) => isOpen && begin(draft));
    return () => (isOpen = false);
  }, [begin, dispatch]);

  return subject ? (
    <EntryForm
      key={subject.entry?.id ?? subject.date}
      {...subject}
      onOpenDate={openDate}
    />
  ) : (
    <Screen title={t("diary.entry")}>
      <Loading />
    </Screen>
  );
};

export default DiaryEditor;

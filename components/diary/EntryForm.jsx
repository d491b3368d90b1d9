import { useEffect, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { MOOD_FACES } from "../../constants/choices";
import { selectDiary, selectLinkableGoals } from "../../redux/selectors/diary";
import { deleteEntry, keepDraft, saveEntry } from "../../redux/thunks/diary";
import { entryOn, entryProblems } from "../../rules/diary";
import Chips from "../forms/Chips";
import DateField from "../forms/DateField";
import FormScreen from "../forms/FormScreen";
import TextField from "../forms/TextField";
import { useConfirmDelete } from "../hooks/useConfirmDelete";
import { useFields } from "../hooks/useFields";
import { useFormScreen } from "../hooks/useFormScreen";
import { useLocale } from "../providers/contexts";
import Notice from "../ui/Notice";

/** Edits `entry`, or a new one on `date`, starting from `draft` if there is one. */
const EntryForm = ({ entry, date, draft, onOpenDate }) => {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const confirmDelete = useConfirmDelete();
  const diary = useSelector(selectDiary);
  const id = entry?.id;
  const stored = {
    date: entry?.date ?? date,
    text: entry?.text ?? "",
    mood: entry?.mood ?? null,
    goalIds: entry?.goalIds ?? [],
  };
  const { fields, field, isDirty } = useFields(stored, draft?.fields);
  const goals = useSelector((state) =>
    selectLinkableGoals(
      state,
      fields.date || date,
      entry?.goalIds,
      fields.goalIds,
    ),
  );

  const form = useFormScreen({
    isDirty,
    problems: entryProblems(diary, id, fields),
    thunkOf: () => saveEntry({ id, fields, openedText: entry?.text }),
    onDiscard: () => dispatch(keepDraft(null)),
  });

  const kept = useRef(fields);
  useEffect(() => {
    if (kept.current === fields) return;
    kept.current = fields;
    dispatch(keepDraft(isDirty ? { entryId: id, fields } : null));
  }, [dispatch, fields, id, isDirty]);

  // With nothing written yet, choosing a date that has an entry opens that entry.
  const changeDate = (picked) =>
    !entry && !fields.text && entryOn(diary, picked)
      ? onOpenDate(picked)
      : field("date").onChange(picked);

  const remove = async () => {
    if (
      await confirmDelete(deleteEntry({ id }), {
        title: t("diary.deleteTitle"),
        body: t("diary.deleteBody"),
      })
    )
      form.leave();
  };

  return (
    <FormScreen title={t("diary.entry")} form={form} onDelete={entry && remove}>
      {draft && <Notice>{t("diary.draftRestored")}</Notice>}
      <DateField
        testID="diary-date"
        label={t("common.date")}
        value={fields.date}
        onChange={changeDate}
        problem={form.problemOf("date")}
      />
      <TextField
        testID="diary-text"
        label={t("diary.text")}
        lines={8}
        problem={form.problemOf("text")}
        {...field("text")}
      />
      <Chips
        label={t("diary.mood")}
        options={MOOD_FACES.map((label, index) => ({
          label,
          value: index + 1,
          spoken: t(`moods.${index + 1}`),
        }))}
        {...field("mood")}
      />
      {goals.length > 0 && (
        <Chips
          label={t("diary.linked")}
          options={goals.map((goal) => ({ value: goal.id, label: goal.title }))}
          {...field("goalIds")}
        />
      )}
    </FormScreen>
  );
};

export default EntryForm;

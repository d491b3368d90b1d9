import { useState } from "react";
import { useSelector } from "react-redux";
import { MOOD_FACES } from "../../constants/choices";
import { MAX_LENGTH } from "../../constants/limits";
import { selectToday } from "../../redux/selectors/basics";
import { selectLinkableGoals } from "../../redux/selectors/diary";
import { deleteEntry, moveEntry, saveEntry } from "../../redux/thunks/diary";
import { changesOf } from "../../rules/drafts";
import { codePoints } from "../../rules/shapes";
import { fieldProblems } from "../../rules/validation";
import { useDelete } from "../dialogs/questions";
import Chips from "../forms/Chips";
import DateField from "../forms/DateField";
import FormScreen from "../forms/FormScreen";
import TextField from "../forms/TextField";
import { useForm } from "../forms/useForm";
import { useLocale } from "../providers/contexts";
import Notice from "../ui/Notice";
import MoveEntry from "./MoveEntry";
import { useEditor } from "./useEditor";

const COUNTED_FROM = 0.9 * MAX_LENGTH.diary;

const LinkedGoals = ({ date, openedIds, value, onChange }) => {
  const { t } = useLocale();
  const goals = useSelector((state) =>
    selectLinkableGoals(state, date, openedIds, value),
  );
  return (
    goals.length > 0 && (
      <Chips
        label={t("diary.linked")}
        options={goals.map((goal) => ({ value: goal.id, label: goal.title }))}
        value={value}
        onChange={(goalIds) => onChange({ goalIds })}
      />
    )
  );
};

const EntryForm = ({ date, goalId }) => {
  const { t, format } = useLocale();
  const today = useSelector(selectToday);
  const { editor, isSafe, change, chooseDate, close, resume, discard } =
    useEditor(date, goalId);
  const { opened, fields } = editor;
  // A date that is not one yet stays in its field, and opens nothing.
  const [badDate, setBadDate] = useState(null);
  const length = codePoints(fields.text.trim());

  const form = useForm({
    changed: changesOf(editor),
    problems: fieldProblems("diary", { text: fields.text, ...badDate }),
    thunkOf: () => close(saveEntry(editor)),
    onFailed: resume,
    onDiscard: discard,
  });
  const outcomes = { onDone: form.leave, onFailed: resume };
  const remove = useDelete(() => close(deleteEntry(fields)), outcomes);
  const askToDelete = () =>
    remove({
      title: t("diary.deleteTitle"),
      subject: format.day(fields.date, "full"),
      body: t("diary.deleteBody"),
    });

  const changeDate = (typed) => {
    const isBad = fieldProblems("diary", { date: typed }).date;
    setBadDate(isBad ? { date: typed } : null);
    if (!isBad) chooseDate(typed);
  };

  return (
    <FormScreen
      title={t("diary.entry")}
      form={form}
      onDelete={opened.text ? askToDelete : undefined}
    >
      <DateField
        testID="diary-date"
        label={t("common.date")}
        value={(badDate ?? fields).date}
        onChange={changeDate}
        problem={form.problemOf("date")}
        warning={fields.date > today && t("diary.futureDate")}
      />
      {(editor.isMerged || editor.isRestored) && (
        <Notice>
          {t(editor.isMerged ? "diary.merged" : "diary.draftRestored")}
        </Notice>
      )}
      <TextField
        testID="diary-text"
        label={t("diary.text")}
        lines={8}
        value={fields.text}
        onChange={(text) => change({ text })}
        problem={form.problemOf("text")}
        count={
          length >= COUNTED_FROM && { done: length, total: MAX_LENGTH.diary }
        }
      />
      {!isSafe && <Notice isError>{t("errors.draftFailed")}</Notice>}
      <Chips
        label={t("diary.mood")}
        options={MOOD_FACES.map((label, index) => ({
          label,
          value: index + 1,
          spoken: t(`moods.${index + 1}`),
        }))}
        value={fields.mood}
        onChange={(mood) => change({ mood })}
      />
      <LinkedGoals
        date={fields.date}
        openedIds={opened.goalIds}
        value={fields.goalIds}
        onChange={change}
      />
      {Boolean(opened.text) && (
        <MoveEntry
          from={fields.date}
          thunkOf={(to) => close(moveEntry(editor, to))}
          {...outcomes}
        />
      )}
    </FormScreen>
  );
};

export default EntryForm;

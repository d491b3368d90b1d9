import { useState } from "react";
import { View } from "react-native";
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
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";
import LinkRow from "../ui/LinkRow";
import Notice from "../ui/Notice";
import { useGoalNames } from "../goals/useGoalName";
import MoveDialog from "./MoveDialog";
import { useEditor } from "./useEditor";

/** From this length on, the form shows how much of the limit is used. */
const COUNTED_FROM = 0.9 * MAX_LENGTH.diary;

const LinkedGoals = ({ date, openedIds, value, onChange }) => {
  const { t } = useLocale();
  const nameOf = useGoalNames();
  const goals = useSelector((state) =>
    selectLinkableGoals(state, date, openedIds, value),
  );
  return (
    goals.length > 0 && (
      <Chips
        label={t("diary.linked")}
        options={goals.map((goal) => ({ value: goal.id, label: nameOf(goal) }))}
        value={value}
        onChange={(goalIds) => onChange({ goalIds })}
      />
    )
  );
};

const EntryForm = ({ date, goalId }) => {
  const ask = useDialog();
  const { t, format } = useLocale();
  const today = useSelector(selectToday);
  const {
    editor,
    isDraftUnstored,
    change,
    chooseDate,
    keepForLater,
    discard,
    finishWith,
    carryOn,
  } = useEditor(date, goalId);
  const { opened, fields } = editor;
  const isSavedEntry = opened.text !== "";
  // A half-typed date stays in its field, and opens no day.
  const [badDate, setBadDate] = useState(null);
  const length = codePoints(fields.text.trim());

  const form = useForm({
    changed: changesOf(editor),
    problems: fieldProblems("diary", { text: fields.text, ...badDate }),
    thunkOf: () => finishWith(saveEntry(editor)),
    onFailed: carryOn,
    onDiscard: discard,
    onKeep: keepForLater,
  });
  const outcomes = { onDone: form.leave, onFailed: carryOn };

  const move = useAction((to) => finishWith(moveEntry(editor, to)), outcomes);
  const askToMove = async () => {
    // A move saves the form too, so the form must be fit to save.
    if (!form.validate()) return;
    const to = await ask(MoveDialog, { from: fields.date });
    if (to) move(to);
  };

  const remove = useDelete(() => finishWith(deleteEntry(fields)), outcomes);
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
      onDelete={isSavedEntry ? askToDelete : undefined}
    >
      <View>
        <DateField
          testID="diary-date"
          label={t("common.date")}
          value={(badDate ?? fields).date}
          onChange={changeDate}
          problem={form.problemOf("date")}
          warning={fields.date > today && t("diary.futureDate")}
        />
        {isSavedEntry && (
          <LinkRow
            testID="move-entry"
            icon="calendar-outline"
            title={t("diary.moveTo")}
            onPress={askToMove}
          />
        )}
      </View>
      {(editor.isMerged || editor.kept) && (
        <Notice>
          {t(editor.isMerged ? "diary.bothTexts" : "diary.draftRestored")}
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
      {isDraftUnstored && <Notice isError>{t("errors.draftUnstored")}</Notice>}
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
    </FormScreen>
  );
};

export default EntryForm;

import { useDispatch } from "react-redux";
import { setCheckInNote, toggleCheckIn } from "../../redux/thunks/checkIns";
import { readToday } from "../../redux/thunks/perform";
import TextDialog from "../dialogs/TextDialog";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";

/**
 * Checks `goal` in, or undoes that, on `date` or else today. The tap settles the day, so
 * Retry after midnight keeps it. On the goal's own page a check-in also `resumes` it.
 */
export const useCheckIn = (goal, resumes) => {
  const dispatch = useDispatch();
  const toggle = useAction(
    (date) => toggleCheckIn({ goalId: goal.id, date, resumes }),
    { about: goal.title },
  );
  return (date) => toggle(date ?? dispatch(readToday()));
};

export const useNoteEditor = () => {
  const ask = useDialog();
  const { t, format } = useLocale();
  return ({ goalId, date, note }) =>
    ask(TextDialog, {
      title: format.day(date, "full"),
      label: t("checkIn.note"),
      text: note ?? "",
      shape: ["checkIns", "note"],
      multiline: true,
      thunkOf: (typed) =>
        setCheckInNote({ goalId, date, note: typed, resumes: true }),
    });
};

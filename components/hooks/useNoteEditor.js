import { setCheckInNote } from "../../redux/thunks/checkIns";
import TextDialog from "../dialogs/TextDialog";
import { useDialog, useLocale } from "../providers/contexts";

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
      thunkOf: (typed) => setCheckInNote({ goalId, date, note: typed }),
    });
};

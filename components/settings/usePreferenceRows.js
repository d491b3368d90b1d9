import { useSelector } from "react-redux";
import { THEMES } from "../../constants/choices";
import { languageOf, LANGUAGES } from "../../locales/languages";
import { selectSettings } from "../../redux/selectors/basics";
import { changeSettings } from "../../redux/thunks/settings";
import { sampleWeek } from "../../rules/days";
import ChoiceDialog from "../dialogs/ChoiceDialog";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";
import { useReminderRow } from "../reminder/useReminderRow";
import { useChooseWeekStart } from "./useChooseWeekStart";

/** The Settings rows for the theme, the language, the first weekday and, on a phone, the reminder. */
export const usePreferenceRows = () => {
  const change = useAction(changeSettings);
  const chooseWeekStart = useChooseWeekStart();
  const ask = useDialog();
  const { t, format } = useLocale();
  const settings = useSelector(selectSettings);
  const reminderRow = useReminderRow();
  const deviceDefault = { value: null, label: t("settings.device") };

  const preferences = [
    {
      name: "theme",
      icon: "contrast-outline",
      value: settings.theme,
      options: THEMES.map((value) => ({ value, label: t(`themes.${value}`) })),
    },
    {
      name: "language",
      icon: "language-outline",
      value: languageOf(settings.language)?.code ?? null,
      options: [
        deviceDefault,
        ...LANGUAGES.map(({ code, name }) => ({ value: code, label: name })),
      ],
    },
    {
      name: "weekStart",
      icon: "calendar-outline",
      value: settings.weekStart,
      options: [
        deviceDefault,
        ...sampleWeek(0).map((day, value) => ({
          value,
          label: format.day(day, "weekday"),
        })),
      ],
    },
  ];

  const choiceRows = preferences.map(({ name, icon, value, options }) => {
    const title = t(`settings.${name}`);
    const onPress = async () => {
      const chosen = await ask(ChoiceDialog, { title, options, value });
      if (!chosen) return;
      if (name === "weekStart") chooseWeekStart(chosen.value);
      else change({ [name]: chosen.value });
    };
    return {
      testID: `setting-${name}`,
      icon,
      title,
      detail: options.find((option) => option.value === value)?.label,
      onPress,
    };
  });

  return reminderRow ? [...choiceRows, reminderRow] : choiceRows;
};

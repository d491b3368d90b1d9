import { createContext, use, useEffect, useId } from "react";

export const ThemeContext = createContext(null);
export const LocaleContext = createContext(null);
export const DialogContext = createContext(null);
export const ToastContext = createContext(null);

/** The palette in force. */
export const useTheme = () => use(ThemeContext);

/**
 * The language in force, as { t, say, explain, listOf, format, tag, code, rtl }. See
 * locales/translators.js and locales/formats.js.
 */
export const useLocale = () => use(LocaleContext);

/** The functions that show and dismiss toasts: see ToastProvider. */
export const useToasts = () => use(ToastContext);

/**
 * A dialog's buttons and a field's problem can lie where a toast usually floats. While
 * `isShowing`, toasts stand at the top of the screen instead.
 */
export const useClearOfToasts = (isShowing = true) => {
  const toasts = useToasts();
  useEffect(
    () => (isShowing ? toasts.moveToTop() : undefined),
    [isShowing, toasts],
  );
};

/**
 * `ask(Dialog, props)` shows a dialog and resolves with what it passes to `onClose`.
 * The dialog closes, unanswered, if the component that asked goes away, or if the records
 * stop passing `props.stillHolds` (see rules/undo.js).
 */
export const useDialog = () => {
  const dialogs = use(DialogContext);
  const owner = useId();
  useEffect(() => () => dialogs.withdraw(owner), [dialogs, owner]);
  return (Dialog, props) => dialogs.ask(owner, Dialog, props);
};

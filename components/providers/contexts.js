import { createContext, use } from "react";

export const ThemeContext = createContext(null);
export const LocaleContext = createContext(null);
export const DialogContext = createContext(null);

/** The palette in force. */
export const useTheme = () => use(ThemeContext);

/** { t, say, explain, listOf, format, tag, code, rtl } */
export const useLocale = () => use(LocaleContext);

/** `ask(Dialog, props)` shows a dialog and resolves with what it passes to `onClose`. */
export const useDialog = () => use(DialogContext);

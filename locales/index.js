import "./pluralRules";
import { createInstance } from "i18next";
import { weekStartOf } from "../rules/days";
import en from "./en";
import { createFormats, formatNumber } from "./formats";
import { languageOf } from "./languages";

export const i18n = createInstance();

// The texts' only format is "number". i18next's own formatter would make an Intl.NumberFormat for each text.
i18n.use({
  type: "formatter",
  format: (value, _format, tag) => formatNumber(value, tag),
});

i18n.init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: en.strings } },
  // Texts are never markup, and nothing inside a value is read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
  initAsync: false,
  // Strings belong to a language, not a region, and every key is a plain path.
  // Saying so spares i18next several fruitless searches for each text.
  load: "languageOnly",
  keySeparator: ".",
  nsSeparator: false,
  ignoreJSONStructure: false,
});

/** Loads a language's strings and returns how it writes numbers and dates in `region`. */
export const loadLocale = async (code, region) => {
  const { rtl = false, load } = languageOf(code);
  const { strings, conventions } = (await load()).default;
  if (!i18n.hasResourceBundle(code, "translation"))
    i18n.addResourceBundle(code, "translation", strings);
  const local = conventions(region);
  const tag = local.tag ?? (region ? `${code}-${region}` : code);
  return {
    code,
    tag,
    rtl,
    usualWeekStart: () => local.weekStart ?? weekStartOf(local.momentLocale),
    format: createFormats(tag, local, rtl),
  };
};

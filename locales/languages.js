import en from "./en";

/** Each language loads when it is chosen. English is always there, as the fallback. */
export const LANGUAGES = [
  { code: "en", name: "English", load: async () => ({ default: en }) },
  { code: "ar", name: "العربية", rtl: true, load: () => import("./ar") },
  { code: "he", name: "עברית", rtl: true, load: () => import("./he") },
  { code: "es", name: "Español", load: () => import("./es") },
  { code: "fr", name: "Français", load: () => import("./fr") },
  { code: "de", name: "Deutsch", load: () => import("./de") },
  { code: "pt", name: "Português", load: () => import("./pt") },
  { code: "it", name: "Italiano", load: () => import("./it") },
  { code: "ru", name: "Русский", load: () => import("./ru") },
  { code: "tr", name: "Türkçe", load: () => import("./tr") },
  { code: "hi", name: "हिन्दी", load: () => import("./hi") },
  { code: "ja", name: "日本語", load: () => import("./ja") },
  { code: "ko", name: "한국어", load: () => import("./ko") },
  { code: "zh", name: "简体中文", load: () => import("./zh") },
];

/** The app's language for a tag such as "pt-BR", if it has one. */
export const languageOf = (tag) => {
  const [first] = (tag ?? "").toLowerCase().split(/[-_]/);
  // Android still reports Hebrew by its old code.
  const code = first === "iw" ? "he" : first;
  return LANGUAGES.find((language) => language.code === code);
};

/** The region is the part of a tag that has two capitals or three digits: "BR", or "419". */
const regionOf = (tag = "") =>
  tag
    .split(/[-_]/)
    .slice(1)
    .find((part) => /^([A-Z]{2}|\d{3})$/.test(part));

/**
 * The language is the user's choice, or else the first on the device's list that the app has.
 * The region comes from a tag in that language, or else from the device's first tag.
 */
export const chooseLanguage = (choice, deviceTags) => {
  const tags = [choice, ...deviceTags];
  const language = tags.map(languageOf).find(Boolean) ?? LANGUAGES[0];
  const ownTags = tags.filter((tag) => languageOf(tag) === language);
  const region = ownTags.map(regionOf).find(Boolean) ?? regionOf(deviceTags[0]);
  return { code: language.code, region };
};

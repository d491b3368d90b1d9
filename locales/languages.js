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

export const languageOf = (tag) => {
  // Android still reports Hebrew by its old code.
  const code = tag?.split(/[-_]/)[0].toLowerCase().replace(/^iw$/, "he");
  return LANGUAGES.find((language) => language.code === code);
};

const regionOf = (tag) => tag?.match(/[-_]([A-Z]{2}|\d{3})(?=$|[-_])/)?.[1];

/** The first language we have, from the user's choice and then the device's list, with its region. */
export const chooseLanguage = (choice, deviceTags) => {
  const tags = [choice, ...deviceTags];
  const language = tags.map(languageOf).find(Boolean) ?? LANGUAGES[0];
  const own = tags.filter((tag) => languageOf(tag) === language);
  const region = own.map(regionOf).find(Boolean) ?? regionOf(deviceTags[0]);
  return { code: language.code, region };
};

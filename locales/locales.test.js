import appConfig from "../app.json";
import en from "./en";
import { i18n, loadLocale } from "./index";
import { chooseLanguage, LANGUAGES } from "./languages";
import { translators } from "./translators";

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (strings, prefix = "") =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const english = new Map(flatten(en.strings));

describe.each(LANGUAGES)("$code", ({ code, load }) => {
  test("has English's keys and placeholders, and its own plural forms", async () => {
    const strings = new Map(flatten((await load()).default.strings));
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const keys = [...english.keys()].flatMap((key) =>
      PLURAL.test(key)
        ? pluralCategories.map((form) => key.replace(PLURAL, `_${form}`))
        : key,
    );
    expect(new Set(strings.keys())).toEqual(new Set(keys));

    for (const [key, text] of strings) {
      const wanted = placeholders(english.get(key.replace(PLURAL, "_other")));
      // Arabic and Hebrew say "no days", "a day" and "two days" without a figure.
      const mayOmitCount =
        ["ar", "he"].includes(code) &&
        /_(zero|one|two)$/.test(key) &&
        !placeholders(text).length;
      expect([key, Boolean(text), placeholders(text)]).toEqual([
        key,
        true,
        mayOmitCount ? [] : wanted,
      ]);
    }
  });

  test("writes dates with its own patterns and no Latin month in another script", async () => {
    const { format } = await loadLocale(code);
    const texts = ["medium", "full", "dayMonth", "monthYear"].map((style) =>
      format.day("2027-03-18", style),
    );
    expect(
      texts.filter(
        (text) =>
          /Invalid|T00/.test(text) ||
          (code !== "en" && /March|Thursday/.test(text)),
      ),
    ).toEqual([]);
    expect(texts[0]).toContain(format.digits(2027));
  });
});

test("the app config offers every language", () => {
  const [, { supportedLocales }] = appConfig.expo.plugins.find(
    ([name]) => name === "expo-localization",
  );
  expect(supportedLocales.map((tag) => tag.split("-")[0])).toEqual(
    LANGUAGES.map(({ code }) => code),
  );
});

// i18next could take a value that looks like a placeholder for a later one in the same text.
test("a text that quotes the user has no other placeholder", () => {
  const quoting = [...english.values()].filter((text) =>
    /{{(title|where)}}/.test(text),
  );
  expect(quoting.map((text) => placeholders(text).length)).toEqual(
    quoting.map(() => 1),
  );
  const title = "$t(tabs.goals) {{title}} $& <b>";
  expect(i18n.t("checkIn.named", { title })).toBe(`Check in: ${title}`);
});

test.each([
  [null, ["iw-IL"], "he", "IL"],
  [null, ["zh-Hans-CN"], "zh", "CN"],
  [null, ["nl-NL", "fr-BE"], "fr", "BE"],
  [null, ["th-TH-u-ca-buddhist"], "en", "TH"],
  [null, ["es-419"], "es", "419"],
  ["en", ["de-DE", "en-GB"], "en", "GB"],
  ["pt-BR", ["en-US"], "pt", "BR"],
  ["xx", ["ru"], "ru", undefined],
])(
  "choice %s on a device with %j gives %s in %s",
  (choice, tags, code, region) => {
    expect(chooseLanguage(choice, tags)).toEqual({ code, region });
  },
);

test.each([
  ["en", "US", "Mar 5, 2027", "1,826 days"],
  ["en", "AU", "5 Mar 2027", "1,826 days"],
  ["de", "DE", "5. März 2027", "1.826 Tage"],
  ["ru", "RU", "5 мар. 2027 г.", "1\u00A0826 дней"],
  ["ar", "SA", "٥ مارس ٢٠٢٧", "١٬٨٢٦ يومًا"],
  ["ar", "MA", "5 مارس 2027", "1.826 يومًا"],
])("%s-%s writes %s and %s", async (code, region, date, days) => {
  const { format, tag } = await loadLocale(code, region);
  expect([
    format.day("2027-03-05", "medium"),
    i18n.t("common.days", { count: 1826, lng: tag }),
  ]).toEqual([date, days]);
});

const speak = async (code, region) => {
  const { format, tag } = await loadLocale(code, region);
  return { format, ...translators(i18n.getFixedT(tag), format) };
};

test.each([
  ["en", "US", "1,024.25 of 0.3"],
  ["de", "DE", "1.024,25 von 0,3"],
])("%s-%s writes up to two decimals", async (code, region, text) => {
  const { t } = await speak(code, region);
  expect(t("common.outOf", { done: 1024.254, total: 0.1 + 0.2 })).toBe(text);
});

test.each(LANGUAGES)("$code shows null as a dash", async ({ code }) => {
  const { t, format } = await speak(code);
  expect([
    format.number(null),
    format.percent(null),
    t("common.days", { count: null }),
  ]).toEqual(["–", "–", "–"]);
  expect(t("common.outOf", { done: null, total: 3 })).toBe(
    t("common.outOf", { done: 7, total: 3 }).replace(format.number(7), "–"),
  );
});

test("texts with numbers share their language's Intl.NumberFormat", async () => {
  const { t } = await speak("en", "NZ");
  const constructor = jest.spyOn(Intl, "NumberFormat");
  expect(t("common.days", { count: 1234 })).toBe("1,234 days");
  expect(t("common.outOf", { done: 5, total: 6 })).toBe("5 of 6");
  expect(constructor).not.toHaveBeenCalled();
  constructor.mockRestore();
});

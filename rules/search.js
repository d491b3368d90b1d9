// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel.
const ACCENTS =
  /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u0640\u064B-\u065F\u0670]/g;
const PLAIN_LETTERS = {
  ı: "i",
  ß: "ss",
  ς: "σ",
  ø: "o",
  ł: "l",
  đ: "d",
  œ: "oe",
  æ: "ae",
  "’": "'",
};

/** Text as search compares it: without case or accents. */
const searchForm = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(/[ıßςøłđœæ’]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize("NFC");

/** Each entry's text in its search form, worked out at the entry's first search. */
const forms = new WeakMap();

/** Returns a test of whether an entry holds every word of `query`, in any order. */
export const searchFor = (query) => {
  const words = searchForm(query).match(/\S+/g);
  return (entry) => {
    if (!words) return true;
    if (!forms.has(entry)) forms.set(entry, searchForm(entry.text));
    const text = forms.get(entry);
    return words.every((word) => text.includes(word));
  };
};

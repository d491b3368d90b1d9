import { searchFor } from "./search";

const finds = (text, query) => searchFor(query)({ text });

test.each([
  ["Straße", "STRASSE"],
  ["ışık", "IŞIK"],
  ["مُحَمَّد", "محمد"],
  ["שָׁלוֹם", "שלום"],
  ["ёлка", "Елка"],
  ["Ｒｕｎ", "run"],
  ["Swam in the lake\nbefore work", " work\u3000lake "],
])("search finds %s by %s", (text, query) => {
  expect(finds(text, query)).toBe(true);
});

test.each([
  ["がき", "かき"],
  ["한", "하"],
  ["Swam in the lake", "lake work"],
])("search does not find %s by %s", (text, query) => {
  expect(finds(text, query)).toBe(false);
});

import { weakMapMemoize } from "@reduxjs/toolkit";
import { UNKNOWN } from "./formats";

/**
 * `t` is i18next's. `say` is for messages from outside the screens, whose years, days and lists
 * of parts are still raw. `explain` words a problem, and `listOf` joins texts.
 */
export const translators = (translate, format) => {
  // A month's grid asks for the same few texts a hundred times, across cells, where the compiler cannot help.
  const lookUp = weakMapMemoize((key, json) =>
    translate(key, json && JSON.parse(json)),
  );
  // An unknown count has no plural form, so the dash stands for the whole text.
  const t = (key, values) =>
    values?.count === null ? UNKNOWN : lookUp(key, JSON.stringify(values));

  const listOf = (texts) => texts.join(t("counts.separator"));

  const say = (message, { parts, year, day, ...values } = {}) =>
    t(message, {
      ...values,
      year: year && format.digits(year),
      date: day && format.day(day, "medium"),
      parts: parts && listOf(parts.map((part) => t(`parts.${part}`))),
    });

  const explain = ({ reason, values }) => say(`errors.${reason}`, values);

  return { t, say, explain, listOf };
};

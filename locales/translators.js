import { weakMapMemoize } from "@reduxjs/toolkit";
import { UNKNOWN } from "./formats";

/** The functions that word things for the screens. `translate` is i18next's `t`. */
export const translators = (translate, format) => {
  // Each text is made once. A month's days ask for the same few texts, and i18next is slow to make one.
  const lookUp = weakMapMemoize((key, json) =>
    translate(key, json && JSON.parse(json)),
  );

  // An unknown count has no plural form, so the dash stands for the whole text.
  const t = (key, values) =>
    values?.count === null ? UNKNOWN : lookUp(key, JSON.stringify(values));

  const listOf = (texts) => texts.join(t("counts.separator"));

  /**
   * Translates a message from a rule or a thunk. It first formats the message's `year`, `day`,
   * `quantity` and `parts`, which come as plain data.
   */
  const say = (message, { parts, year, day, quantity, ...values } = {}) =>
    t(message, {
      ...values,
      year: year && format.digits(year),
      date: day && format.day(day, "medium"),
      weekday: day && format.day(day, "weekday"),
      amount: quantity && format.amount(quantity.amount, quantity.unit),
      parts: parts && listOf(parts.map((part) => t(`parts.${part}`))),
    });

  /** Words a problem, such as a refusal or a field's error. */
  const explain = ({ reason, values }) => say(`errors.${reason}`, values);

  return { t, say, explain, listOf };
};

import { weakMapMemoize } from "@reduxjs/toolkit";

/** `t` is i18next's. `say` is for messages from outside the screens, whose years and lists of parts are still raw. */
export const translators = (translate, format) => {
  // A month's grid asks for the same few texts a hundred times, and each look-up is slow.
  const lookUp = weakMapMemoize((key, json) =>
    translate(key, json && JSON.parse(json)),
  );
  const t = (key, values) => lookUp(key, JSON.stringify(values));

  const say = (message, { parts, year, ...values } = {}) =>
    t(message, {
      ...values,
      year: year && format.digits(year),
      parts: parts
        ?.map((part) => t(`parts.${part}`))
        .join(t("counts.separator")),
    });

  return { t, say };
};

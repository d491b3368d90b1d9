export const applyAppearance = (_choice, palette) => {
  Object.assign(document.documentElement.style, {
    colorScheme: palette.scheme,
    backgroundColor: palette.ground,
  });
};

/** I18nManager is a stub in the browser: the root view's `dir` mirrors the layout. */
export const applyDirection = ({ rtl, tag }) => {
  Object.assign(document.documentElement, {
    lang: tag,
    dir: rtl ? "rtl" : "ltr",
  });
};

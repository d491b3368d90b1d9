export const applyAppearance = (_choice, palette) => {
  Object.assign(document.documentElement.style, {
    colorScheme: palette.scheme,
    backgroundColor: palette.ground,
  });
};

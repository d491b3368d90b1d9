/** The box that every input has. */
export const inputBox = (colors, problem) => ({
  minHeight: 48,
  paddingHorizontal: 12,
  borderWidth: 1,
  borderRadius: 10,
  borderColor: problem ? colors.error : colors.outline,
});

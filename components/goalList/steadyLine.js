/** About how wide one character of a card's small text is. */
const CHARACTER_WIDTH = 5.8;

/**
 * Label props for a text that a check-in rewords, in a row that wraps. The text keeps to one line,
 * whose place depends on its `usualText` alone, so the card's height does not change with a check.
 * Large text wraps instead, since it would be cut short.
 */
export const steadyLine = (usualText, fontScale) => ({
  numberOfLines: fontScale > 1.3 ? 0 : 1,
  style: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: usualText.length * CHARACTER_WIDTH * fontScale,
  },
});

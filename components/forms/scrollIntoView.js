/** The space to leave between what is shown and the edge of its scroll view. */
const MARGIN = 12;

const viewportOf = (scrollView) =>
  scrollView.getNativeScrollRef().getBoundingClientRect();

/** Whether `scrollView` is tall enough to show everything from `top` to `bottom` at once. */
export const fitsInView = (scrollView, { top, bottom }) =>
  bottom - top + 2 * MARGIN <= viewportOf(scrollView).height;

/**
 * Scrolls just far enough to show what now lies between `top` and `bottom`, which are measured in
 * the window. If that is too tall to fit, its end is shown.
 */
export const scrollIntoView = (scrollView, { top, bottom }) => {
  const viewport = viewportOf(scrollView);
  const content = scrollView.getInnerViewRef().getBoundingClientRect();
  const offset = viewport.top - content.top;
  const offsetForTop = top - content.top - MARGIN;
  const offsetForBottom = bottom - content.top + MARGIN - viewport.height;
  const y = Math.max(0, offsetForBottom, Math.min(offset, offsetForTop));
  if (y !== offset) scrollView.scrollTo({ y, animated: false });
};

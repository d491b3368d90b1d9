// A second tap soon after the first, and where it landed, never acts on another
// control: whatever the first tap put there has not been seen yet. Times are the
// events' own, since drawing the next screen can hold the second one up.
const ECHO_MS = 400;
const FINGERTIP = 30;

let touch = null;
let lastTap = null;

/** For the root view, which hears every touch begin and takes none. */
export const recordTouch = ({ timeStamp, nativeEvent: { pageX, pageY } }) => {
  touch = { x: pageX, y: pageY, time: timeStamp };
  return false;
};

/** Whether the touch under way repeats the last tap. */
export const isEcho = () =>
  Boolean(touch && lastTap) &&
  Math.abs(touch.time - lastTap.time) < ECHO_MS &&
  Math.hypot(touch.x - lastTap.x, touch.y - lastTap.y) < FINGERTIP;

/** Whether `control` may act on a press. One from a keyboard or a screen reader has no touch, and always may. */
export const admitsTap = (control, event) => {
  // A browser ends a mouse swipe with a click on whatever came along under it.
  const { type, pageX, pageY, detail } = event?.nativeEvent ?? {};
  const isSwipe =
    type === "click" &&
    detail > 0 &&
    touch &&
    Math.hypot(pageX - touch.x, pageY - touch.y) > FINGERTIP;
  const isAdmitted = !isSwipe && (!isEcho() || lastTap.control === control);
  if (isAdmitted)
    lastTap = touch && { ...touch, control, time: event?.timeStamp };
  touch = null;
  return isAdmitted;
};

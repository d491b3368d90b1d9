// A second tap that comes soon after the first, and on the same spot, is called an echo here.
// An echo never acts on another control, because the user has not yet seen what the first tap put
// there. Times come from the events, since drawing the next screen can hold the second tap up.
const ECHO_MS = 400;
const FINGERTIP = 30;

let touch = null;
let lastTap = null;

const isNear = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) < FINGERTIP;

/** The root view calls this as each touch begins. Returning false leaves the touch to the control under it. */
export const recordTouch = ({ timeStamp, nativeEvent: { pageX, pageY } }) => {
  touch = { x: pageX, y: pageY, time: timeStamp };
  return false;
};

/** Whether the touch under way repeats the last tap. */
export const isEcho = () => {
  if (!touch || !lastTap) return false;
  return (
    Math.abs(touch.time - lastTap.time) < ECHO_MS && isNear(touch, lastTap)
  );
};

/**
 * After a swipe with the mouse, a browser sends a click to the control that moved along with it.
 */
const endsMouseSwipe = (event) => {
  const { type, detail: clicks, pageX, pageY } = event?.nativeEvent ?? {};
  if (type !== "click" || !clicks || !touch) return false;
  return !isNear(touch, { x: pageX, y: pageY });
};

/** Whether `control` may act on a press. A press from a keyboard or a screen reader has no touch, and always may. */
export const admitsTap = (control, event) => {
  const echoesAnother = isEcho() && lastTap.control !== control;
  const isAdmitted = !echoesAnother && !endsMouseSwipe(event);
  if (isAdmitted)
    lastTap =
      touch && event ? { ...touch, control, time: event.timeStamp } : null;
  touch = null;
  return isAdmitted;
};

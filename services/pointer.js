/** On a phone the deferred parts arrive right after the first frame, before a finger does. */
export const untilReleased = async () => {};

/** The user gets a sentence, and the developer's console the cause. Nothing leaves the device. */
export const logFault = (error) => console.warn(error);

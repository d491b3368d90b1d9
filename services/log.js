/** Writes an error's cause to the developer's console. Nothing leaves the device. */
export const logFault = (error) => console.warn(error);

/** Amounts are added and compared in whole hundredths, so that 0.1 and 0.2 make exactly 0.3. */
export const hundredths = (number) => Math.round(number * 100);

/** Whether a check-in has an amount. 0 is an amount, and null is none. */
export const hasAmount = ({ amount }) => typeof amount === "number";

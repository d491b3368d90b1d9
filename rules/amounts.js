/** Amounts are added and compared in whole hundredths, so that 0.1 and 0.2 make exactly 0.3. */
export const hundredths = (number) => Math.round(number * 100);

export const addAmounts = (a, b) => (hundredths(a) + hundredths(b)) / 100;

/** Whether a check-in has an amount. 0 is an amount, and null is none. */
export const hasAmount = ({ amount }) => typeof amount === "number";

/**
 * An amount in few digits, as a `figure` of "ones", "thousands" or "millions" (its `scale`). On iOS,
 * Hermes lacks Intl's compact notation.
 */
export const shortAmount = (amount) => {
  if (amount < 10_000)
    return { scale: "ones", figure: Number(amount.toPrecision(4)) };
  const rounded = Number(amount.toPrecision(3));
  return rounded < 1_000_000
    ? { scale: "thousands", figure: rounded / 1000 }
    : { scale: "millions", figure: rounded / 1_000_000 };
};

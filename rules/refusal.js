/** An expected "no". `reason` names its message under `errors` in the locale files. */
export class Refusal extends Error {
  constructor(reason, values = {}) {
    super(reason);
    this.reason = reason;
    this.values = values;
  }
}

/** A Refusal stays as it is, and any other error becomes one for `reason`. */
export const refusalOf = (error, reason) =>
  error instanceof Refusal ? error : new Refusal(reason);

/** An error that the app expects and can explain. `reason` names its message under `errors` in the locale files. */
export class Refusal extends Error {
  constructor(reason, values = {}, cause = undefined) {
    super(reason);
    this.reason = reason;
    this.values = values;
    this.cause = cause;
  }
}

/**
 * Returns a Refusal as it is. Any other error becomes the cause of a new Refusal, whose message may
 * quote that error.
 */
export const refusalOf = (error, reason = "unexpected") =>
  error instanceof Refusal
    ? error
    : new Refusal(reason, { where: String(error) }, error);

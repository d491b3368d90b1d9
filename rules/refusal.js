/** An expected "no". `reason` names its message under `errors` in the locale files. */
export class Refusal extends Error {
  constructor(reason, values = {}, cause = undefined) {
    super(reason);
    Object.assign(this, { reason, values, cause });
  }
}

/** A Refusal stays as it is. Any other error becomes the cause of one, and by default is quoted in it. */
export const refusalOf = (error, reason = "unexpected") =>
  error instanceof Refusal
    ? error
    : new Refusal(reason, { where: String(error) }, error);

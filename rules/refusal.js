/** An expected "no". `reason` names its message under `errors` in the locale files. */
export class Refusal extends Error {
  constructor(reason, values = {}) {
    super(reason);
    this.reason = reason;
    this.values = values;
  }
}

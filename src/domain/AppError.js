/** An error with a stable code. The app shows the translation `errors.<code>`. */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message Technical English.
   * @param {object} [details]
   * @param {string} [details.field] The form field at fault.
   * @param {object} [details.values] Values that the translation interpolates.
   * @param {number} [details.status] The HTTP status, if a response caused the error.
   */
  constructor(code, message, {field, values, status} = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.field = field;
    this.values = values;
    this.status = status;
  }
}

/** Returns the serializable part of any error. */
export function serializeError(error) {
  const code = error instanceof AppError ? error.code : 'unknown';
  return {code, message: error.message, field: error.field};
}

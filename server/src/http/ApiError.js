/** An expected failure. The app translates `code` with `params`; `message` is for developers. */
export class ApiError extends Error {
  /** @param {{ params?: object, fields?: Record<string, string> }} [details] */
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.params = details.params;
    this.fields = details.fields;
  }
}

export function createNotFoundError(resourceName, id) {
  return new ApiError(404, 'not_found', `${resourceName} ${id} does not exist`);
}

export function createForbiddenError(message) {
  return new ApiError(403, 'forbidden', message);
}

/** @param {Record<string, string>} fields A message for each invalid field path. */
export function createValidationError(fields) {
  const message = Object.entries(fields)
    .map(([path, fieldMessage]) => `${path}: ${fieldMessage}`)
    .join('; ');
  return new ApiError(400, 'validation_failed', message, { fields });
}

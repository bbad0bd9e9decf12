/** A failed request. `code` is the server's, or 'offline' or 'unreachable' without a response. */
export class ApiError extends Error {
  constructor({ code, message, status, params, fields }) {
    super(message);
    this.code = code;
    this.status = status;
    this.params = params;
    this.fields = fields;
  }

  /** True when the same request may succeed later. */
  get isTransient() {
    return this.code === 'unreachable' || this.status >= 500;
  }
}

/** Builds the error for a non-2xx response. A proxy's response has no `error` object. */
export function createResponseError(status, body) {
  const code = status >= 500 ? 'unavailable' : 'unknown';
  return new ApiError({ code, message: `response status ${status}`, ...body?.error, status });
}

/** True when the record was deleted or access to it ended, so cached data must not be shown. */
export function isMissingError(error) {
  return [403, 404].includes(error?.status);
}

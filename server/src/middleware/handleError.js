import { ApiError } from '../http/ApiError.js';

const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), and socket errors.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)...$|^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT)$/;
// pg and knex report a lost connection without a code.
const UNAVAILABLE_MESSAGE_PATTERN = /Connection terminated|not queryable|Timeout acquiring/;

function convertError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'body_too_large', `body must be at most ${error.limit} bytes`);
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError(400, 'malformed_json', 'body must be a valid JSON object');
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'bad_request', error.message);
  }
  if (error.constraint === 'offers_no_overlap') {
    return new ApiError(409, 'committed_elsewhere', 'a worker has an overlapping accepted offer');
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(404, 'not_found', 'a referenced record does not exist');
  }
  if (
    UNAVAILABLE_CODE_PATTERN.test(error.code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  ) {
    return new ApiError(503, 'unavailable', 'a service that the server depends on is unavailable');
  }
  return new ApiError(500, 'internal_error', 'unexpected server error');
}

export function handleError(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, params, fields } = convertError(error);
    if (status >= 500) logger.error({ err: error, path: request.path }, 'request failed');
    response.status(status).json({ error: { code, message, params, fields } });
  };
}

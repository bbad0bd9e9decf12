import pino from 'pino';

// Other properties of an error, such as PostgreSQL's `detail`, can hold row values.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

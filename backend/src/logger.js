import pino from "pino";

// Other properties of an error can hold request values, such as `detail` of a PostgreSQL error.
function serializeError(error) {
  return {
    code: error.code,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

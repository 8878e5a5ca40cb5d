import { pino, type DestinationStream, type Logger } from 'pino';

const STACK_FRAMES = /(?<=^ {4}at ).+/gm;

/** An error's message can quote a query's values or a user's text, so only its origin is logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, '').match(STACK_FRAMES),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, destination);
}

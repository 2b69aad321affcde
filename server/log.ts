// The structured log. Errors are cut down to their kind, message and stack: their other fields can hold tokens and texts.
import { type DestinationStream, type Logger, pino } from 'pino';
import { driverError } from './db/errors';
import type { Settings } from './settings';

function describeError(thrown: unknown): unknown {
  const error = driverError(thrown);
  if (!(error instanceof Error)) return error;
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause instanceof Error ? describeError(cause) : undefined };
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError, error: describeError } }, destination);
}

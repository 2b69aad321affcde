// Runs one endpoint, for HTTP and the socket alike: access, then input, then the handler.
import type { Logger } from 'pino';
import { type Endpoints, endpoints, type Route } from '@/shared/api';
import type { ApiErrorBody, Endpoint } from '@/shared/api/endpoint';
import { admit } from '../access/admit';
import { isDatabaseAway, isDiskFull } from '../db/errors';
import type { FullDirectory } from '../directory/directory';
import { ApiError } from './api-error';
import type { Handlers } from './handlers';
import { checkInput, type RawInput } from './input';

export interface Answer {
  status: number;
  body: unknown;
}

/** `readInput` runs only for a caller who was admitted. `transport` is passed on to the handler. */
export type Dispatch = (
  route: Route,
  token: string | undefined,
  readInput: () => RawInput | Promise<RawInput>,
  transport?: object,
) => Promise<Answer>;

function refusalFor(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDiskFull(error)) return new ApiError(503, 'disk_full', "The server's disk is full, so nothing was saved.");
  if (isDatabaseAway(error))
    return new ApiError(503, 'database_away', 'The database is not answering. Try again soon.');
  return new ApiError(500, 'internal', 'Something went wrong on the server. Try again.');
}

export function answerToError(error: unknown, log: Logger, route: string): Answer & { body: ApiErrorBody } {
  if (!(error instanceof ApiError)) log.error({ err: error, route }, 'A request failed');
  const { status, code, message, fields } = refusalFor(error);
  return { status, body: { error: { code, message, fields } } };
}

const createsRecord = (route: Route) => /^POST \/\w+$/.test(route);

export function dispatcher(directory: FullDirectory, handlers: Handlers<Endpoints>, log: Logger): Dispatch {
  return async (route, token, readInput, transport) => {
    const endpoint: Endpoint = endpoints[route];
    try {
      await admit(directory, endpoint.access, token);
      const raw = await readInput();
      // Again, since a body can be sent slowly enough to outlast a removal.
      const caller = await admit(directory, endpoint.access, token);
      const input = checkInput(route, endpoint, raw);
      const handler = handlers[route] as (input: object) => unknown;
      const body = await handler({ ...caller, ...transport, ...input });
      return endpoint.reply ? { status: createsRecord(route) ? 201 : 200, body } : { status: 204, body: null };
    } catch (error) {
      return answerToError(error, log, route);
    }
  };
}

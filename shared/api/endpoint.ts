// How an endpoint is declared. The server checks requests against these; the app imports only their types.
import type { z } from 'zod';

/** Who may call: anyone, a signed-in account, any member of a workspace, Managers and Admins, or Admins. */
export type Access = 'public' | 'account' | 'member' | 'manager' | 'admin';

export interface Endpoint {
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Describes a JSON answer. Leave it out for 204, and for a handler that writes a file or a redirect. */
  reply?: z.ZodType;
  /** May also be called over the WebSocket. */
  socket?: true;
}

/** Keyed by method and path, as in `GET /calls/:id`. */
export type EndpointTable = Record<string, Endpoint>;

export interface ApiErrorBody {
  error: {
    code: string;
    message: string;
    /** For a refused form, the message for each field. */
    fields?: Record<string, string>;
  };
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathParams<Route> = Record<ParamNames<Route>, string>;

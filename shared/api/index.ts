// Every endpoint of the API in one table, with the types that both sides derive from it.
import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { callLogEndpoints } from './call-log';
import { callEndpoints } from './calls';
import { contactEndpoints } from './contacts';
import { diallingEndpoints } from './dialling';
import { integrationEndpoints } from './integrations';
import { messageEndpoints } from './messages';
import { numberEndpoints } from './numbers';
import { ownPhoneEndpoints } from './own-phone';
import { pushEndpoints } from './push';
import { statEndpoints } from './stats';

export const endpoints = {
  ...accountEndpoints,
  ...numberEndpoints,
  ...callEndpoints,
  ...callLogEndpoints,
  ...ownPhoneEndpoints,
  ...diallingEndpoints,
  ...contactEndpoints,
  ...messageEndpoints,
  ...statEndpoints,
  ...integrationEndpoints,
  ...pushEndpoints,
};

export type Endpoints = typeof endpoints;
export type Route = keyof Endpoints;

type Part = 'query' | 'body' | 'reply';

/** A request's query or body as a client writes it. */
export type Sent<R extends Route, P extends Part> =
  Endpoints[R] extends Record<P, infer Schema> ? z.input<Schema> : undefined;
/** A part once checked, with its defaults filled in. */
export type Checked<R extends Route, P extends Part> =
  Endpoints[R] extends Record<P, infer Schema> ? z.output<Schema> : undefined;
export type Reply<R extends Route> = Endpoints[R] extends { reply: infer Schema } ? z.output<Schema> : void;

// Calls the server's endpoints by name, typed from their declarations.
import axios, { type AxiosRequestConfig } from 'axios';
import type { Reply, Route, Sent } from '@/shared/api';
import type { PathParams } from '@/shared/api/endpoint';
import { forgetSession, useSession } from '../session/store';
import { refusal, unreachable } from './api-error';
import { queryClient } from './query-client';
import { serverUrl } from './server-address';

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type Input<R extends Route> = Part<'params', PathParams<R>> &
  Part<'query', Sent<R, 'query'>> &
  Part<'body', Sent<R, 'body'>>;

/** The input may be left out when nothing in it is required. */
export type InputThen<R extends Route, Options> =
  Record<never, never> extends Input<R> ? [input?: Input<R>, options?: Options] : [input: Input<R>, options?: Options];

export interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export type Transport = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'headers' | 'responseType'>;

const TIMEOUT_MS = 15_000;

let whenUnreachable = () => {};

/** The event socket decides what is offline; a failed request only prompts it to look. */
export function onUnreachable(listener: () => void): void {
  whenUnreachable = listener;
}

export function settle(status: number, body: unknown, token: string | null): unknown {
  if (status < 300) return body;
  // An answer to an earlier sign-in says nothing of the present one.
  if (status === 401 && token && token === useSession.getState().token) void forgetSession('expired');
  // The role may have changed; reloading it hides what is no longer allowed.
  if (status === 403) void queryClient.invalidateQueries({ queryKey: ['GET /session'] }, { cancelRefetch: false });
  throw refusal(status, body);
}

export async function send(route: Route, input: AnyInput = {}, transport: Transport = {}): Promise<unknown> {
  const [method, path = ''] = route.split(' ');
  const { token } = useSession.getState();
  const response = await axios({
    method,
    url: serverUrl(path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(input.params?.[name] ?? ''))),
    params: input.query,
    data: input.body,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    ...transport,
    headers: { ...transport.headers, ...(token && { Authorization: `Bearer ${token}` }) },
  }).catch((error: unknown) => {
    if (axios.isCancel(error)) throw error;
    whenUnreachable();
    throw unreachable();
  });
  return settle(response.status, response.data, token);
}

/** As in `api('GET /calls/:id', { params: { id } })`. Rejects with an `ApiError`. */
export const api = <R extends Route>(route: R, ...[input, transport]: InputThen<R, Transport>) =>
  send(route, input as AnyInput, transport) as Promise<Reply<R>>;

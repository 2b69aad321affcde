// Small clients for the API and its socket.
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { WebSocket } from 'ws';

/** Tests read answers freely. */
export type Json = any;

export async function openSocket(url: string, greeting?: string | object, query = '') {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/events${query}`);
  const events: Json[] = [];
  const taken = new Set<Json>();
  let lastId = 0;
  const send = (message: string | object) =>
    socket.send(typeof message === 'string' ? message : JSON.stringify(message));
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  if (greeting !== undefined) send(greeting);

  /** The oldest matching event that no earlier call gave, waiting for one if need be. */
  async function next(type: string, matches: (event: Json) => unknown = () => true): Promise<Json> {
    for (const deadline = Date.now() + 15_000; Date.now() < deadline; await delay(5)) {
      const found = events.find((event) => event.type === type && !taken.has(event) && matches(event));
      if (found) return (taken.add(found), found);
    }
    throw new Error(`No matching ${type} among: ${events.map((event) => event.type).join(', ')}`);
  }

  return {
    socket,
    events,
    /** Resolves to the close code. */
    closed,
    send,
    next,
    request(route: string, input: { params?: object; body?: unknown } = {}) {
      const id = ++lastId;
      send({ type: 'request', id, route, ...input });
      return next('reply', (reply) => reply.id === id);
    },
    /** Resolves once everything that the server sent before now has arrived. */
    flush: () => (send({ type: 'ping' }), next('pong')),
    close: () => (socket.close(), closed),
  };
}

export function apiClient(url: string, token?: string) {
  /** Never throws for a refusal. */
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const parsed: Json = isJson ? JSON.parse(String(bytes)) : bytes;
    return { status: response.status, headers: response.headers, body: parsed };
  }

  /** Gives the body, and throws unless the status is 2xx. */
  const expecting2xx = (method: string) => async (path: string, body?: unknown) => {
    const answer = await send(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    token: token as string,
    send,
    get: expecting2xx('GET'),
    post: expecting2xx('POST'),
    put: expecting2xx('PUT'),
    patch: expecting2xx('PATCH'),
    delete: expecting2xx('DELETE'),
    /** A socket that has been greeted with `ready`. */
    async connect(clientId?: string) {
      const socket = await openSocket(url, clientId ? { token, clientId } : token);
      return { ...socket, ready: await socket.next('ready') };
    },
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

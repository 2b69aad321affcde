// The app's side of the event socket: events by type, requests, the server's clock, and whether we are offline.
import { create } from 'zustand';
import type { Endpoints, Reply, Route } from '@/shared/api';
import type { ClientMessage, ServerEvent } from '@/shared/events';
import { type AnyInput, type InputThen, send, settle } from '../api/api';
import { unreachable } from '../api/api-error';
import { serverUrl } from '../api/server-address';
import { forgetSession, useSession } from '../session/store';
import { after } from '../timers/after';
import { clientId } from './client-id';
import { Link } from './link';

export { clientId };

/** `online` is false once the server could not be reached. `connected` is true while events can arrive. */
export const useConnection = create(() => ({ online: true, connected: false }));

export type EventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;
type SocketRoute = { [R in Route]: Endpoints[R] extends { socket: true } ? R : never }[Route];

const REQUEST_MS = 10_000;
const listeners = new Set<(event: ServerEvent) => void>();
const unanswered = new Map<number, { message: ClientMessage; finish: (reply?: EventOf<'reply'>) => void }>();
let link: Link | undefined;
let fast = false;
let clockOffsetMs = 0;
let lastRequestId = 0;

/** Returns the way to stop listening. `ready` comes after every connection, with the member's live calls. */
export function onEvent<Type extends ServerEvent['type']>(type: Type, listener: (event: EventOf<Type>) => void) {
  const filtered = (event: ServerEvent) => {
    if (event.type === type) listener(event as EventOf<Type>);
  };
  listeners.add(filtered);
  return () => void listeners.delete(filtered);
}

/** The server's time in milliseconds, whatever this device's clock says. */
export const serverNow = (): number => Date.now() + clockOffsetMs;

/** Pings now, and dials a fresh socket if no answer comes within a moment. */
export const probe = (): void => link?.probe();

/** During a call a dead socket must be noticed in a second or two, not in ten. */
export function setFastPings(on: boolean): void {
  if (fast === on) return;
  fast = on;
  link?.setFast(on);
}

function dispatch(event: ServerEvent): void {
  if (event.type === 'ready' || event.type === 'pong') {
    const offset = Date.parse(event.now) - Date.now();
    // Delay only makes the server look earlier, so small falls are noise; a large one is a clock that was set.
    if (event.type === 'ready' || offset > clockOffsetMs || offset < clockOffsetMs - 2000) clockOffsetMs = offset;
  }
  if (event.type === 'ready') {
    // Socket endpoints can be repeated safely, and these may have died with the last socket.
    for (const { message } of unanswered.values()) link?.send(message);
    useConnection.setState({ online: true, connected: true });
  }
  if (event.type === 'reply') unanswered.get(event.id)?.finish(event);
  for (const listener of [...listeners]) {
    try {
      listener(event);
    } catch (error) {
      console.error(`A listener failed on ${event.type}`, error);
    }
  }
}

/** Like `api`, over the open socket, which saves the round trips of a new connection. Without one it uses HTTP. */
export async function request<R extends SocketRoute>(route: R, ...[input]: InputThen<R, never>): Promise<Reply<R>> {
  const { params, body } = (input ?? {}) as AnyInput;
  const { token } = useSession.getState();
  const id = ++lastRequestId;
  const message: ClientMessage = { type: 'request', id, route, params, body };
  if (!link?.send(message)) return (await send(route, { params, body })) as Reply<R>;

  const reply = await new Promise<EventOf<'reply'> | undefined>((resolve) => {
    const timers = [after(1000, probe), after(REQUEST_MS, () => finish())];
    const finish = (answer?: EventOf<'reply'>) => {
      for (const cancel of timers) cancel();
      unanswered.delete(id);
      resolve(answer);
    };
    unanswered.set(id, { message, finish });
  });
  if (!reply) throw unreachable();
  return settle(reply.status, reply.body, token) as Reply<R>;
}

export function openSocket(token: string): void {
  closeSocket();
  link = new Link({
    url: serverUrl('/events').replace(/^http/, 'ws'),
    greeting: { token, clientId: clientId() },
    onEvent: dispatch,
    onDrop: () => useConnection.setState({ connected: false }),
    onUnreachable: () => useConnection.setState({ online: false, connected: false }),
    onSignedOut: () => void forgetSession('expired'),
  });
  link.setFast(fast);
}

export function closeSocket(): void {
  link?.close();
  link = undefined;
  for (const { finish } of unanswered.values()) finish();
  useConnection.setState({ online: true, connected: false });
}

// The WebSocket at /events: the greeting, the heartbeat, the limits, and requests made over it.
import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import { endpoints, type Route } from '@/shared/api';
import { NO_WORKSPACE_CLOSE_CODE, type ServerEvent, SIGNED_OUT_CLOSE_CODE } from '@/shared/events';
import type { LiveCall, MediaGrant } from '@/shared/live-call';
import { actorFor } from '../access/admit';
import type { FullDirectory } from '../directory/directory';
import type { FullPresence } from '../directory/presence';
import type { Platform } from '../platform';
import { notFound } from './api-error';
import type { Audiences } from './audiences';
import { answerToError, type Dispatch } from './dispatch';
import type { Actor } from './handlers';

/** A peer is dropped after three beats without a sign of life, and so is one that hasn't greeted by then. */
const BEAT_MS = 4000;
const SILENT_BEATS = 3;
const MAX_MESSAGE_BYTES = 64 * 1024;
const MAX_MESSAGES_PER_BEAT = 1000;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
/** Events that can wait are gathered for this long, since a write costs more than all else that an event does. */
const GATHER_MS = 250;
const MAX_APPS_PER_MEMBER = 100;
// RFC 6455 section 7.4.1, and IANA's registry for 1013.
const GOING_AWAY = 1001;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const greeting = z.object({ token: z.string(), clientId: z.string().min(1).max(64).optional() });
const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('request'),
    id: z.number(),
    route: z.string(),
    params: z.record(z.string(), z.unknown()).default({}),
    body: z.unknown().optional(),
  }),
]);

function read<Shape>(schema: z.ZodType<Shape>, text: string): Shape | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

const isSocketRoute = (route: string): route is Route =>
  Object.hasOwn(endpoints, route) && 'socket' in endpoints[route as Route];

export interface SocketParts extends Pick<Platform, 'log' | 'clock'> {
  directory: FullDirectory;
  presence: FullPresence;
  audiences: Audiences;
  dispatch: Dispatch;
  calls: { liveFor(memberId: string): LiveCall[]; grantFor(actor: Actor): Promise<MediaGrant> };
}

/** Gives the function to call on each beat. */
function attend(socket: WebSocket, stream: Duplex, parts: SocketParts) {
  const { log, clock, directory, presence, audiences, dispatch, calls } = parts;
  let gathering: NodeJS.Timeout | undefined;
  let signedIn: Promise<string | undefined> | undefined;
  let departures: (() => void)[] = [];
  let silentBeats = 0;
  let messagesThisBeat = 0;
  const now = () => new Date(clock.now()).toISOString();
  const send = (event: ServerEvent) => sendText(JSON.stringify(event), false);

  function sendText(text: string, canWait: boolean) {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) return socket.terminate();
    if (canWait && !gathering) {
      stream.cork();
      gathering = setTimeout(flush, GATHER_MS).unref();
    }
    socket.send(text);
    if (!canWait) flush();
  }

  function flush() {
    if (!gathering) return;
    clearTimeout(gathering);
    gathering = undefined;
    stream.uncork();
  }

  function leave() {
    const due = departures;
    departures = [];
    for (const depart of due) depart();
  }

  /** Leaves at once, since a peer need not answer the close. */
  function close(code: number, reason: string) {
    socket.close(code, reason);
    flush();
    leave();
  }

  async function greet(text: string): Promise<string | undefined> {
    const { token, clientId } = read(greeting, text) ?? { token: read(z.string(), text) ?? text.trim() };
    try {
      const media = await calls.grantFor(await actorFor(directory, token));
      // Again, since the sign-in may have ended meanwhile.
      const { member, deviceId } = await actorFor(directory, token);
      if (socket.readyState !== socket.OPEN) return;
      if (presence.openApps(member.id).length >= MAX_APPS_PER_MEMBER)
        return void close(TRY_AGAIN_LATER, 'Too many apps');
      send({ type: 'ready', now: now(), live: calls.liveFor(member.id), media });
      departures.push(audiences.join(member.workspaceId, member.id, { deviceId, send: sendText, close }));
      departures.push(presence.connect(member, { clientId: clientId ?? deviceId, deviceId }));
      return token;
    } catch (error) {
      const { status, body } = answerToError(error, log, '/events');
      const code = status === 401 ? SIGNED_OUT_CLOSE_CODE : status === 403 ? NO_WORKSPACE_CLOSE_CODE : TRY_AGAIN_LATER;
      close(code, body.error.message);
    }
  }

  async function handle(text: string, token: string) {
    const message = read(clientMessage, text);
    if (!message) return close(POLICY_VIOLATION, 'Send a ping or a request, as JSON');
    if (message.type === 'ping') return send({ type: 'pong', now: now() });
    const { id, route, params, body } = message;
    const answer = isSocketRoute(route)
      ? await dispatch(route, token, () => ({ params, body }))
      : answerToError(notFound('socket route'), log, '/events');
    send({ type: 'reply', id, ...answer });
  }

  function heard() {
    if (signedIn) silentBeats = 0;
    if (++messagesThisBeat > MAX_MESSAGES_PER_BEAT) close(POLICY_VIOLATION, 'Too many messages');
  }

  socket.on('message', async (data) => {
    heard();
    if (socket.readyState !== socket.OPEN) return;
    if (!signedIn) return void (signedIn = greet(String(data)));
    const token = await signedIn;
    if (token) await handle(String(data), token);
  });
  socket.on('ping', heard).on('pong', heard).on('close', leave);
  socket.on('error', (error) => log.debug({ err: error }, 'A socket broke the protocol'));

  return () => {
    messagesThisBeat = 0;
    if (++silentBeats >= SILENT_BEATS) socket.terminate();
    else socket.ping();
  };
}

export function serveEvents(server: Server, parts: SocketParts): { close(): void } {
  const sockets = new WebSocketServer({ noServer: true, path: '/events', maxPayload: MAX_MESSAGE_BYTES });
  server.on('upgrade', (request, stream, head) => {
    // The sandbox has a socket of its own on this server.
    if (request.url?.startsWith('/sandbox') && server.listenerCount('upgrade') > 1) return;
    sockets.handleUpgrade(request, stream, head, (socket) => {
      // A timer for each socket spreads the pings of thousands over the beat.
      const heartbeat = setInterval(attend(socket, stream, parts), BEAT_MS);
      socket.on('close', () => clearInterval(heartbeat));
    });
  });
  return {
    close() {
      sockets.close();
      for (const socket of sockets.clients) {
        socket.close(GOING_AWAY, 'The server is stopping');
        setTimeout(() => socket.terminate(), GATHER_MS + 250).unref();
      }
    },
  };
}

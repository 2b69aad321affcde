// Takes the HTTP port before anything else starts, so that a busy one is reported at once.
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SettingError, type Settings } from '../settings';

const CLOSE_GRACE_MS = 2000;

const starting: RequestListener = (_request, response) => {
  response.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': '1' });
  response.end(JSON.stringify({ error: { code: 'starting', message: 'The server is starting. Try again soon.' } }));
};

export interface Listening {
  server: Server;
  port: number;
  serve(listener: RequestListener): void;
  /** Lets requests under way finish, briefly. Safe to repeat. */
  close(): Promise<void>;
}

export async function listen({ HOST, PORT }: Settings): Promise<Listening> {
  let current = starting;
  // Longer than a reverse proxy keeps an idle connection, so that it never reuses one that is being closed.
  const server = createServer({ keepAliveTimeout: 125_000, requestTimeout: 60_000 }, (...exchange) =>
    current(...exchange),
  );
  await once(server.listen({ host: HOST, port: PORT, backlog: 4096 }), 'listening').catch(({ code }) => {
    if (code === 'EADDRINUSE') throw new SettingError(`PORT: ${PORT} is already in use on ${HOST}`);
    if (code === 'EACCES') throw new SettingError(`PORT: this user may not listen on ${PORT}`);
    throw new SettingError(`HOST: can't listen on ${HOST} (${code})`);
  });
  return {
    server,
    port: (server.address() as AddressInfo).port,
    serve: (listener) => void (current = listener),
    async close() {
      const cutOff = setTimeout(() => server.closeAllConnections(), CLOSE_GRACE_MS);
      await new Promise((closed) => server.close(closed));
      clearTimeout(cutOff);
    },
  };
}

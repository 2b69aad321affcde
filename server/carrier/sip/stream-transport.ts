// SIP over TCP and TLS: one connection per hop, made when needed and used in both directions.
import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import tls from 'node:tls';
import { framer } from './framing';
import { hopKey, type Hop, type Link, type Transport, type TransportSetup } from './transport';

/** PEM text. Without `ca`, the system's authorities are trusted. */
export interface TlsFiles {
  ca?: string;
  cert?: string;
  key?: string;
}

interface StreamSetup extends TransportSetup {
  name: 'tcp' | 'tls';
  files: TlsFiles;
  /** The name that the carrier's certificate must bear: its SIP domain, not an SRV target (RFC 5922 §7). */
  domain(): string;
  /** A connection that we made, and that had worked, is gone. */
  lost(): void;
}

interface Connection {
  socket: Socket;
  link: Link | null;
  waiting: { ready(link: Link): void; failed(why: string): void }[];
}

const CONNECT_MS = 8000;
const MAX_CONNECTIONS = 512;
const MAX_UNSENT_BYTES = 4 << 20;

export async function openStream(setup: StreamSetup): Promise<Transport> {
  const { name, host, files, log } = setup;
  const secureContext = name === 'tls' ? tls.createSecureContext({ ...files, minVersion: 'TLSv1.2' }) : undefined;
  const listens = name === 'tcp' || Boolean(files.cert);
  const connections = new Map<string, Connection>();
  const sockets = new Set<Socket>();
  let port = setup.port;

  function track(socket: Socket, hop: Hop, readyEvent: string | null): Connection {
    const connection: Connection = { socket, link: null, waiting: [] };
    let why = 'the connection closed';
    const drop = (cause: string) => void socket.destroy(new Error(cause));
    const send = (text: string) => {
      if (socket.writableLength > MAX_UNSENT_BYTES) drop('the far side stopped reading');
      else socket.write(text, 'latin1');
    };
    const open = () => {
      socket.setTimeout(0);
      // With nothing listening, the carrier can only reach us down this same connection.
      const link = { returnPort: listens ? port : (socket.localPort ?? port), send };
      connection.link = link;
      for (const { ready } of connection.waiting.splice(0)) ready(link);
    };
    const read = framer({ message: (text) => setup.receive(text, hop), ping: () => send('\r\n'), broken: drop });

    connections.set(hopKey(hop), connection);
    sockets.add(socket);
    socket.setNoDelay(true).setKeepAlive(true, 30_000).setEncoding('latin1').on('data', read);
    socket.on('error', (error) => (why = error.message));
    socket.on('close', (hadError) => {
      sockets.delete(socket);
      if (connections.get(hopKey(hop)) === connection) connections.delete(hopKey(hop));
      if (hadError && connection.link) log.warn({ ...hop, why }, 'A SIP connection broke');
      for (const { failed } of connection.waiting.splice(0)) failed(why);
      if (readyEvent && connection.link) setup.lost();
    });
    if (readyEvent) socket.setTimeout(CONNECT_MS, () => drop('the connection timed out')).once(readyEvent, open);
    else open();
    return connection;
  }

  function connect(hop: Hop): Connection {
    const place = { host: hop.address, port: hop.port, localAddress: host };
    if (!secureContext) return track(net.connect(place), hop, 'connect');
    const domain = setup.domain();
    const socket = tls.connect({
      ...place,
      secureContext,
      rejectUnauthorized: true,
      servername: net.isIP(domain) ? undefined : domain,
      checkServerIdentity: (_, certificate) => tls.checkServerIdentity(domain, certificate),
    });
    return track(socket, hop, 'secureConnect');
  }

  const server = net.createServer((socket) => {
    const { remoteAddress: address, remotePort } = socket;
    if (!address || !remotePort || !setup.admits(address)) return void socket.destroy();
    const stream = secureContext ? new tls.TLSSocket(socket, { isServer: true, secureContext }) : socket;
    track(stream, { address, port: remotePort }, null);
  });
  server.maxConnections = MAX_CONNECTIONS;
  if (listens) {
    await once(server.listen({ host, port, ipv6Only: net.isIPv6(host) }), 'listening');
    server.on('error', (error) => log.warn({ err: error }, 'The SIP listener reported an error'));
    port = (server.address() as AddressInfo).port;
  }

  const usable = (hop: Hop) => {
    const connection = connections.get(hopKey(hop));
    return connection?.socket.writable ? connection : undefined;
  };

  return {
    name,
    port,
    reach(hop, ready, failed) {
      const connection = usable(hop) ?? connect(hop);
      if (connection.link) ready(connection.link);
      else connection.waiting.push({ ready, failed });
    },
    isConnected: (hop) => Boolean(usable(hop)?.link),
    disconnect: (hop) => void usable(hop)?.socket.destroy(),
    async close() {
      for (const socket of sockets) socket.destroy();
      if (listens) await new Promise((resolve) => server.close(resolve));
    },
  };
}

// What carries SIP, and its UDP form.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import type { Logger } from 'pino';

export type TransportName = 'udp' | 'tcp' | 'tls';

export const defaultPort = (name: TransportName) => (name === 'tls' ? 5061 : 5060);

export type Hop = { address: string; port: number };

export const hopKey = ({ address, port }: Hop) => `${address} ${port}`;

/** An open way to one hop. */
export interface Link {
  /** The port at which that hop can reach us. */
  returnPort: number;
  send(text: string): void;
}

export interface Transport {
  readonly name: TransportName;
  readonly port: number;
  /** Calls `ready` at once unless a connection has to be made first. `failed` always comes later. */
  reach(hop: Hop, ready: (link: Link) => void, failed: (why: string) => void): void;
  isConnected(hop: Hop): boolean;
  /** Gives up a connection that has gone silent, so that the next message makes a new one. */
  disconnect(hop: Hop): void;
  close(): Promise<void>;
}

export interface TransportSetup {
  host: string;
  port: number;
  log: Logger;
  /** Asked before a byte is read. */
  admits(address: string): boolean;
  receive(text: string, source: Hop): void;
}

export async function openUdp({ host, port, log, admits, receive }: TransportSetup): Promise<Transport> {
  const socket = createSocket({
    type: isIPv6(host) ? 'udp6' : 'udp4',
    ipv6Only: isIPv6(host),
    recvBufferSize: 1 << 21,
  });
  socket.bind(port, host);
  await once(socket, 'listening').catch((error: unknown) => {
    socket.close();
    throw error;
  });
  socket.on('error', (error) => log.warn({ err: error }, 'The SIP socket reported an error'));
  socket.on('message', (data, { address, port: sourcePort }) => {
    if (sourcePort > 0 && admits(address)) receive(data.toString('latin1'), { address, port: sourcePort });
  });
  const returnPort = socket.address().port;

  return {
    name: 'udp',
    port: returnPort,
    reach(hop, ready, failed) {
      const send = (text: string) =>
        socket.send(Buffer.from(text, 'latin1'), hop.port, hop.address, (error) => error && failed(error.message));
      ready({ returnPort, send });
    },
    isConnected: () => false,
    disconnect() {},
    async close() {
      // A datagram that was just handed over leaves on the next tick.
      await new Promise(setImmediate);
      await new Promise<void>((resolve) => socket.close(resolve));
    },
  };
}

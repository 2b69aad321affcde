// UDP sockets for audio.
import { randomInt } from 'node:crypto';
import { createSocket, type Socket, type SocketOptions } from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import type { PortRange } from './messages';

/** Addresses here are always literal. Node's own lookup would defer each send, and we reuse a packet's buffer at once. */
const lookup: SocketOptions['lookup'] = (address, _options, done) => done(null, address, 0);

/** Gives null when the port is busy. */
export async function bindUdp(address: string, port: number): Promise<Socket | null> {
  const socket = createSocket({ type: isIPv6(address) ? 'udp6' : 'udp4', lookup });
  try {
    const listening = once(socket, 'listening');
    socket.bind({ address, port, exclusive: true });
    await listening;
    return socket;
  } catch (error) {
    socket.close();
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') return null;
    throw error;
  }
}

/** Every port of a range, in order from a random one, so that servers on one machine seldom try the same. */
export function portsFromAnywhere({ first, last }: PortRange): number[] {
  const count = last - first + 1;
  const start = randomInt(count);
  return Array.from({ length: count }, (_, i) => first + ((start + i) % count));
}

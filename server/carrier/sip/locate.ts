// Finds the carrier's servers (RFC 3263), and the address of ours that faces them.
import { createSocket } from 'node:dgram';
import dns from 'node:dns/promises';
import { once } from 'node:events';
import { isIP, isIPv6 } from 'node:net';
import { defaultPort, type Hop, type TransportName } from './transport';

export interface TrunkPeer {
  host: string;
  /** Without a port, SRV records are looked for. */
  port?: number;
}

export interface Server extends Hop {
  priority: number;
  weight: number;
}

const SERVICES = { udp: '_sip._udp', tcp: '_sip._tcp', tls: '_sips._tcp' };

/** The one server of a peer that is given by its address. */
export const literalServer = ({ host, port }: TrunkPeer, transport: TransportName): Server | null =>
  isIP(host) ? { address: host, port: port ?? defaultPort(transport), priority: 0, weight: 0 } : null;

export async function locate({ host, port }: TrunkPeer, transport: TransportName): Promise<Server[]> {
  const plain = [{ name: host, port: port ?? defaultPort(transport), priority: 0, weight: 0 }];
  // Whatever keeps SRV records from us, the name's own addresses are next, and their failure is the one reported.
  const records = port ? [] : await dns.resolveSrv(`${SERVICES[transport]}.${host}`).catch(() => []);
  const offered = records.filter((record) => record.name && record.port);
  const lookups = await Promise.allSettled(
    (offered.length > 0 ? offered : plain).map(async ({ name, ...record }) =>
      (await dns.lookup(name, { all: true })).map(({ address }) => ({ ...record, address })),
    ),
  );
  const servers = lookups.flatMap((lookup) => (lookup.status === 'fulfilled' ? lookup.value : []));
  if (servers.length === 0) throw lookups.find((lookup) => lookup.status === 'rejected')?.reason;
  return servers;
}

/** By priority, and within one by a draw in proportion to weight (RFC 2782). Equal weights of 0 keep their order. */
export function inTryingOrder(servers: Server[]): Hop[] {
  return servers
    .map((server) => ({ server, draw: Math.random() ** (1 / server.weight) }))
    .sort((a, b) => a.server.priority - b.server.priority || b.draw - a.draw)
    .map(({ server: { address, port } }) => ({ address, port }));
}

/** Asks the routing table; no packet is sent. */
export async function addressFacing({ address, port }: Hop): Promise<string> {
  const socket = createSocket(isIPv6(address) ? 'udp6' : 'udp4');
  try {
    socket.connect(port, address);
    await once(socket, 'connect');
    return socket.address().address;
  } finally {
    socket.close();
  }
}

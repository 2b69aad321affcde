// The two UDP ports that all of a process's app sessions share.
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { IceUdpMuxListener } from 'node-datachannel';
import type { Endpoint, ProcessOptions } from '../messages';
import { bindUdp, portsFromAnywhere } from '../udp';
import { TieBreakerRelay } from './tie-breaker-relay';

export interface WebrtcPorts {
  port: number;
  /** Undefined lets the library listen on IPv4 and IPv6. */
  bindAddress: string | undefined;
  relay: TieBreakerRelay;
  candidates: Endpoint[];
  /** Keeps the port ours between sessions. The library aborts when a session finds its port taken. */
  listener: IceUdpMuxListener;
}

export async function openWebrtcPorts(
  { webrtcPorts, appAddresses }: ProcessOptions,
  warn: (message: string) => void,
): Promise<WebrtcPorts> {
  const hasIPv6 = appAddresses.some(isIPv6);
  const everywhere = hasIPv6 ? '::' : '0.0.0.0';
  const untried = portsFromAnywhere(webrtcPorts);
  const bindNext = async () => {
    for (let port = untried.shift(); port !== undefined; port = untried.shift()) {
      const socket = await bindUdp(everywhere, port);
      if (socket) return { socket, port };
    }
    throw new Error(`WEBRTC_PORTS has no two free ports in ${webrtcPorts.first}-${webrtcPorts.last}`);
  };
  const relayed = await bindNext();
  const { socket: probe, port } = await bindNext();
  await once(probe.close(), 'close');
  const bindAddress = hasIPv6 ? undefined : everywhere;
  return {
    port,
    bindAddress,
    listener: new IceUdpMuxListener(port, bindAddress),
    relay: new TieBreakerRelay(relayed.socket, port, warn),
    candidates: [port, relayed.port].flatMap((each) => appAddresses.map((address) => ({ address, port: each }))),
  };
}

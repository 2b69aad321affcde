// The audio engine: spreads rooms over media processes, which it starts as they are needed.
import { isIPv6 } from 'node:net';
import { availableParallelism, networkInterfaces } from 'node:os';
import type { Logger } from 'pino';
import { SettingError, type Settings } from '../settings';
import type { MediaEngine } from './contract';
import type { PortRange, ProcessOptions } from './messages';
import { MediaChild } from './supervisor/media-child';
import { PortPool } from './supervisor/port-pool';
import { OPUS_SURCHARGE, RoomHandle } from './supervisor/room-handle';

export interface MediaOptions extends ProcessOptions {
  rtpPorts: PortRange;
  /** In G.711 calls. */
  capacity: number;
  log: Logger;
}

const CALLS_PER_CORE = 150;
const CALLS_PER_PROCESS = 200;
/** Calls never move, so the next process starts well before the others are full. */
const CALLS_BEFORE_SPREADING = 100;
/** Past this share of its capacity a server starts no more Opus. */
const BUSY = 0.75;

/** IPv4 before IPv6, and loopback last: a browser tries them in order, and an ordinary one never uses loopback. */
function interfaceAddresses(): string[] {
  const all = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const outer = all.filter((entry) => !entry.internal && !entry.scopeid).map((entry) => entry.address);
  return [...outer.filter((address) => !isIPv6(address)), ...outer.filter(isIPv6), '127.0.0.1'];
}

export function mediaOptions(settings: Settings, log: Logger): MediaOptions {
  const { PUBLIC_IP, SIP_HOST, sandbox } = settings;
  const everywhere = isIPv6(PUBLIC_IP ?? '') ? '::' : '0.0.0.0';
  const own = sandbox || !PUBLIC_IP ? interfaceAddresses() : [];
  return {
    rtpPorts: settings.RTP_PORTS,
    webrtcPorts: settings.WEBRTC_PORTS,
    // Behind NAT the public address is on no interface.
    bindAddress: PUBLIC_IP ? everywhere : (SIP_HOST ?? (sandbox ? '127.0.0.1' : everywhere)),
    appAddresses: [...new Set(PUBLIC_IP ? [PUBLIC_IP, ...own] : own)],
    capacity: settings.MAX_CALLS ?? CALLS_PER_CORE * availableParallelism(),
    log,
  };
}

/** Resolves once the first process is ready for calls. */
export async function startMedia({ rtpPorts, capacity, log, ...processOptions }: MediaOptions): Promise<MediaEngine> {
  const ports = new PortPool(rtpPorts);
  if (ports.size === 0) throw new SettingError('RTP_PORTS: must include an even port');
  const children: MediaChild[] = [];
  let lastRoomId = 0;
  let closed = false;

  const totalLoad = () => children.reduce((sum, child) => sum + child.load, 0);
  const close = async () => {
    closed = true;
    await Promise.all(children.map((child) => child.close()));
  };

  /** Resolves with the outcome of its first attempt to start. */
  const addChild = () =>
    new Promise<string | null>((resolve) => {
      const onStart = (failure: string | null) => {
        if (failure) log.error({ reason: failure }, 'a media process could not start');
        resolve(failure);
      };
      children.push(new MediaChild(processOptions, log, onStart));
    });

  /** The least loaded, where one that is still starting counts as busy. */
  function chooseChild(): MediaChild {
    const cost = (child: MediaChild) => child.load + (child.ready ? 0 : CALLS_PER_PROCESS);
    const isBusy = children.every((child) => child.load >= CALLS_BEFORE_SPREADING);
    if (isBusy && children.length * CALLS_PER_PROCESS < capacity) void addChild();
    return children.reduce((best, child) => (cost(child) < cost(best) ? child : best));
  }

  const failure = await addChild();
  if (failure) {
    await close();
    throw new SettingError(`Audio could not start: ${failure}`);
  }

  return {
    openRoom(onEvent) {
      if (closed || totalLoad() >= capacity) return null;
      const child = chooseChild();
      const affordsOpus = () =>
        totalLoad() + OPUS_SURCHARGE <= BUSY * capacity && child.load + OPUS_SURCHARGE <= CALLS_PER_PROCESS;
      return new RoomHandle({ id: ++lastRoomId, child, ports, log, affordsOpus, onEvent });
    },
    usage: () => ({
      rooms: children.reduce((sum, child) => sum + child.rooms.size, 0),
      ports: ports.taken,
      processIds: children.flatMap((child) => child.processId ?? []),
    }),
    close,
  };
}

// Opens the SIP trunk and wires its parts together.
import { isIP } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { systemClock } from '../../clock';
import { SettingError } from '../../settings';
import { Carrier } from './carrier';
import { ClientTransactions } from './client-transactions';
import type { Trunk } from './contract';
import { Dispatch } from './dispatch';
import { HealthWatch } from './health';
import { readMessage } from './message';
import type { SrtpPolicy } from './negotiation';
import type { TrunkOptions } from './options';
import { endOrphan, type Orphan } from './orphans';
import { OutgoingCall } from './outgoing';
import { Registration } from './registration';
import type { Stack } from './stack';
import { openStream } from './stream-transport';
import { stopped, Timers } from './timers';
import { openUdp, type Hop, type TransportSetup } from './transport';
import { Wire } from './wire';

export { trunkOptions, type TrunkOptions } from './options';

/** The server starts without its carrier's DNS, and finds the carrier later. */
const FIRST_LOOKUP_MS = 2000;
const RECONNECT_MS = 2000;
const FAREWELL_MS = 700;
const STRANGER_NOTICE_MS = 60_000;

const isWildcard = (address: string) => address === '0.0.0.0' || address === '::';
const isLoopback = (address: string) => address.startsWith('127.') || address === '::1';

function checkAddresses({ host, publicIp }: TrunkOptions, { facing, servers }: Carrier) {
  if (publicIp && isWildcard(publicIp)) throw new SettingError('PUBLIC_IP: must be an address that can be reached');
  if (!facing || servers.some(({ address }) => isLoopback(address) || address === facing)) return;
  for (const [name, address] of Object.entries({ SIP_HOST: host, PUBLIC_IP: publicIp })) {
    if (address && isLoopback(address))
      throw new SettingError(`${name}: a trunk on another machine can't reach loopback`);
  }
}

function explainListenError(error: NodeJS.ErrnoException, { host, port }: TransportSetup): Error {
  if (error.code === 'EADDRINUSE') return new SettingError(`SIP_PORT: port ${port} on ${host} is in use`);
  if (error.code === 'EACCES') return new SettingError(`SIP_PORT: this user may not listen on port ${port}`);
  if (error.code === 'EADDRNOTAVAIL') return new SettingError(`SIP_HOST: ${host} is not an address of this machine`);
  return error;
}

function srtpPolicy({ srtp, transport }: TrunkOptions): SrtpPolicy {
  if (srtp) return 'required';
  return srtp === undefined && transport === 'tls' ? 'preferred' : 'when_offered';
}

export async function openTrunk(options: TrunkOptions): Promise<Trunk> {
  const { log, peer, credentials, transport: name = 'udp' } = options;
  const timers = new Timers(options.clock ?? systemClock);
  const chosenHost = options.host ?? (peer ? undefined : '127.0.0.1');
  const carrier = new Carrier(name, options.sources ?? [], timers, log, chosenHost ? isIP(chosenHost) : null);
  if (peer) carrier.setPeer(peer);
  await Promise.race([carrier.lookup, sleep(FIRST_LOOKUP_MS, null, { ref: false })]);
  const host = chosenHost ?? carrier.facing ?? (carrier.family === 6 ? '::' : '0.0.0.0');
  carrier.family = isIP(host);
  const ownAddress = () => options.publicIp ?? (isWildcard(host) ? (carrier.facing ?? host) : host);

  let strangerNoticedAt = -Infinity;
  const setup: TransportSetup = {
    host,
    port: options.port ?? 0,
    log,
    receive,
    admits(address) {
      if (carrier.admits(address)) return true;
      if (timers.now() - strangerNoticedAt >= STRANGER_NOTICE_MS) {
        strangerNoticedAt = timers.now();
        log.warn(`SIP from ${address} was ignored. If that is the carrier, add it to SIP_TRUNK_SOURCES`);
      }
      return false;
    },
  };
  const listen = async () => {
    checkAddresses(options, carrier);
    if (name === 'udp') return openUdp(setup);
    return openStream({ ...setup, name, files: options.tls ?? {}, domain: () => carrier.peer?.host ?? '', lost });
  };
  const transport = await listen().catch((error: NodeJS.ErrnoException) => {
    timers.close();
    throw explainListenError(error, setup);
  });

  const wire = new Wire(transport, timers, log, ownAddress);
  const clients = new ClientTransactions(wire);
  const stack: Stack = {
    wire,
    timers,
    log,
    clients,
    carrier,
    credentials,
    calls: new Map(),
    srtp: srtpPolicy(options),
    numberFormat: options.numberFormat ?? 'plus',
  };
  const dispatch = new Dispatch(stack);
  const watch = new HealthWatch(stack);
  const registers = credentials && options.register !== false;
  const registration = registers ? new Registration(stack, credentials.user, options.register === true) : null;
  let stopReconnecting = stopped;
  let closing: Promise<void> | null = null;

  function receive(text: string, source: Hop) {
    try {
      const message = readMessage(text);
      if (!message) return;
      if (message.kind === 'request' || message.status !== 503) watch.heard();
      if (message.kind === 'request') dispatch.receive(message, source);
      else clients.receive(message);
    } catch (error) {
      log.error({ err: error, ...source }, 'A SIP message could not be handled');
    }
  }

  function greet() {
    watch.probe();
    registration?.renew();
  }

  function lost() {
    stopReconnecting();
    stopReconnecting = timers.after(RECONNECT_MS, greet);
  }

  async function close() {
    dispatch.onCall = null;
    dispatch.accepting = false;
    for (const call of stack.calls.values()) call.drop();
    registration?.close();
    // Real time, since an injected clock may stand still. It lets a BYE or a last REGISTER meet its challenge.
    const waits = () =>
      [...clients.live.values()].some((sent) => sent.unanswered && sent.request.draft.method !== 'OPTIONS');
    for (let waited = 0; waited < FAREWELL_MS && waits(); waited += 10) await sleep(10);
    await wire.close();
    clients.live.clear();
    dispatch.transactions.live.clear();
  }

  if (peer) greet();

  return {
    localPort: transport.port,
    get localAddress() {
      return ownAddress();
    },
    setPeer(next) {
      carrier.setPeer(next);
      greet();
    },
    onIncoming: (handler) => void (dispatch.onCall = handler),
    dial(dialling, listener) {
      const call = new OutgoingCall(stack, dialling, listener);
      if (closing) call.drop();
      return call;
    },
    hangUpOrphan: (dialog) => endOrphan(stack, dialog as Orphan),
    setAccepting: (accepting) => void (dispatch.accepting = accepting),
    health() {
      const problem = watch.health.state !== 'down' && registration?.problem;
      return problem ? { state: 'down', detail: problem } : watch.health;
    },
    usage: () => ({ calls: stack.calls.size, transactions: clients.live.size + dispatch.transactions.live.size }),
    close: () => (closing ??= close()),
  };
}

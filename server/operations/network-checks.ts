// The doctor's checks of ports, the proxy, the carrier and TURN.
import { BlockList, isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { PeerConnection } from 'node-datachannel';
import { pino } from 'pino';
import { turnCredentials } from '../calls/media-grant';
import { openTrunk, trunkOptions } from '../carrier/sip/trunk';
import { openSmppLink } from '../carrier/smpp/link';
import { listen } from '../http/listen';
import { mediaOptions, startMedia } from '../media/engine';
import { localUrl, type Settings } from '../settings';
import { type Finding, fine, missing } from './finding';

const WAIT_MS = 6000;
const quiet = pino({ level: 'silent' });
const timeUp = (message: string) => sleep(WAIT_MS, null, { ref: false }).then(() => Promise.reject(new Error(message)));

async function requireCloudPhone(url: string): Promise<void> {
  const response = await fetch(`${url}/server`, { signal: AbortSignal.timeout(WAIT_MS) }).catch((error: Error) => {
    throw new Error(`${url} does not answer (${error.cause instanceof Error ? error.cause.message : error.message})`);
  });
  if (!(await response.text()).includes('"cloud-phone-system"'))
    throw new Error(`${url} answers ${response.status}, and not as Cloud Phone`);
}

const isServing = ({ HOST, PORT }: Settings) =>
  requireCloudPhone(localUrl(HOST, PORT)).then(
    () => true,
    () => false,
  );

export async function checkPorts(settings: Settings): Promise<Finding> {
  const { SIP_PORT = 5060, RTP_PORTS, WEBRTC_PORTS, sandbox } = settings;
  if (!(await isServing(settings))) {
    await (await listen(settings)).close();
    await (await startMedia(mediaOptions(settings, quiet))).close();
  }
  const ranges = [RTP_PORTS, WEBRTC_PORTS].map(({ first, last }) => `${first}-${last}`).join(' and ');
  return fine(sandbox ? 'Usable' : `Usable. The firewall must let in SIP on ${SIP_PORT}, and UDP ${ranges}`);
}

export async function checkPublicUrl({ PUBLIC_URL, sandbox }: Settings): Promise<Finding> {
  const { protocol, hostname } = new URL(PUBLIC_URL);
  if (protocol !== 'https:') {
    const advice = 'Browsers on other machines give no microphone without HTTPS';
    if (sandbox || ['localhost', '127.0.0.1', '[::1]'].includes(hostname))
      return missing(`${advice}. Set PUBLIC_URL to a proxy's https:// address`);
    throw new Error(advice);
  }
  await requireCloudPhone(PUBLIC_URL);
  return fine(`${PUBLIC_URL} answers with a valid certificate`);
}

function isPrivate(address: string): boolean {
  const ranges = new BlockList();
  for (const [network, bits] of [
    ['10.0.0.0', 8],
    ['100.64.0.0', 10],
    ['172.16.0.0', 12],
    ['192.168.0.0', 16],
  ] as const)
    ranges.addSubnet(network, bits);
  return !isIPv6(address) && ranges.check(address);
}

/** It never registers, which would take a running server's calls. */
export async function checkTrunk(settings: Settings): Promise<Finding> {
  if (settings.sandbox) return missing('Calls go to the sandbox carrier. Set SIP_TRUNK_URI for real ones');
  const sparePort = (await isServing(settings)) ? { port: 0 } : {};
  const trunk = await openTrunk({ ...trunkOptions(settings), ...sparePort, register: false, log: quiet });
  for (let waited = 0; waited < WAIT_MS && trunk.health().state === 'unknown'; waited += 50) await sleep(50);
  const { state, detail } = trunk.health();
  const address = trunk.localAddress;
  await trunk.close();
  if (state !== 'up') throw new Error(detail ?? 'The carrier does not answer OPTIONS');
  const text = `The carrier answers, and is told to reach us at ${address}`;
  return isPrivate(address) ? missing(`${text}, a private address. Behind NAT, set PUBLIC_IP`) : fine(text);
}

export async function checkSmpp({ SMPP_URL, sandbox }: Settings): Promise<Finding> {
  if (!SMPP_URL) return missing(`${sandbox ? 'Texts go to the sandbox' : 'Texts are off'}. Set SMPP_URL for real ones`);
  // Refusing a delivery makes the carrier offer it again, to the server.
  const leave = () => Promise.reject(new Error('Left for the server'));
  let link: ReturnType<typeof openSmppLink> | undefined;
  const bound = new Promise((up, fail) => {
    const log = pino(
      { level: 'warn' },
      { write: (line) => fail(new Error(JSON.parse(line).msg.replace('. Trying again', ''))) },
    );
    link = openSmppLink({ url: SMPP_URL, log, onPart: leave, onReceipt: leave, onChange: up });
  });
  await Promise.race([bound, timeUp('The carrier does not answer')]).finally(() => link?.close());
  return fine('The carrier accepts the bind');
}

/** Asks for a relay, which proves the secret. It does so over UDP, whichever transport the apps are given. */
export async function checkTurn({ TURN_URL, TURN_SECRET = '' }: Settings): Promise<Finding> {
  const plain = TURN_URL?.find((url) => url.startsWith('turn:'));
  if (!TURN_URL) return missing('Apps on networks that block UDP get no audio. Set TURN_URL and TURN_SECRET');
  if (!plain) return missing('Not tried, since TURN_URL has no turn: address');
  const { hostname, port } = new URL(plain.replace(':', '://'));
  const { username, credential } = turnCredentials(TURN_SECRET, 'doctor', Math.floor(Date.now() / 1000) + 60);
  const server = {
    hostname: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port || 3478),
    username,
    password: credential,
    relayType: 'TurnUdp' as const,
  };
  const peer = new PeerConnection('doctor', { iceServers: [server], iceTransportPolicy: 'relay' });
  const relayed = new Promise((found) =>
    peer.onLocalCandidate((candidate) => candidate.includes('typ relay') && found(null)),
  );
  peer.createDataChannel('doctor');
  await Promise.race([relayed, timeUp(`${plain} gave no relay`)]).finally(() => peer.close());
  return fine('It gives a relay');
}

// Spots a URL that plainly points inside the network, so that a form can refuse it at once and without any traffic.
import { BlockList, isIP } from 'node:net';

const PRIVATE_V4 = [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '224.0.0.0/3',
];

const privateV4 = new BlockList();
for (const [network = '', bits] of PRIVATE_V4.map((range) => range.split('/')))
  privateV4.addSubnet(network, Number(bits));
const globalV6 = new BlockList();
globalV6.addSubnet('2000::', 3, 'ipv6');

/** A name that only resolves to a private address passes here, and is stopped when `poster` connects. */
export function isPlainlyPrivate({ hostname }: URL): boolean {
  if (hostname.startsWith('[')) return !globalV6.check(hostname.slice(1, -1), 'ipv6');
  if (isIP(hostname)) return privateV4.check(hostname);
  return /^[^.]*\.?$|\.(localhost|local|internal)\.?$/.test(hostname);
}

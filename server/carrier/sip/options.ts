// How a trunk is set up, and how the operator's settings say it.
import { X509Certificate } from 'node:crypto';
import { createSecureContext } from 'node:tls';
import type { Logger } from 'pino';
import type { Clock } from '../../clock';
import { readSettingFile } from '../../setting-files';
import { SettingError, type Settings } from '../../settings';
import { readRange } from './carrier';
import type { Credentials } from './digest';
import { readUri, unescapeBytes } from './fields';
import type { NumberFormat } from './identity';
import type { TrunkPeer } from './locate';
import type { TlsFiles } from './stream-transport';
import type { TransportName } from './transport';

export interface TrunkOptions {
  log: Logger;
  clock?: Clock;
  /** Without one, no SIP is accepted or sent until `setPeer`. */
  peer?: TrunkPeer;
  transport?: TransportName;
  /** Where to listen. By default the address that faces the peer, or loopback when there is none. */
  host?: string;
  /** By default a free one. */
  port?: number;
  publicIp?: string;
  credentials?: Credentials;
  /** Unset: registers when there are credentials, and carries on if the carrier won't have it. */
  register?: boolean;
  /** True allows no unencrypted audio. Unset: offered on TLS, with plain RTP if the carrier refuses. */
  srtp?: boolean;
  /** Further addresses or ranges that the carrier sends from. */
  sources?: string[];
  numberFormat?: NumberFormat;
  tls?: TlsFiles;
}

const TRANSPORTS: TransportName[] = ['udp', 'tcp', 'tls'];
const FORM = 'sip:[user:password@]host[:port][;transport=udp|tcp|tls]';

const unescapeText = (text: string) =>
  Buffer.from(unescapeBytes(Buffer.from(text).toString('latin1')), 'latin1').toString();

/** No message repeats the setting, which holds a password. */
function readTrunkUri(text: string): Pick<TrunkOptions, 'peer' | 'transport' | 'credentials'> {
  const uri = readUri(text.replace(/^(sips?:)\/\//i, '$1').replace(/\/$/, ''));
  if (!uri) throw new SettingError(`SIP_TRUNK_URI: must look like ${FORM}`);
  const named = uri.params.get('transport')?.toLowerCase();
  const transport = uri.secure && named !== 'udp' ? 'tls' : TRANSPORTS.find((name) => name === (named ?? 'udp'));
  if (!transport || (uri.secure && transport !== 'tls')) {
    throw new SettingError('SIP_TRUNK_URI: its transport must be udp, tcp or tls, and sips: means tls');
  }
  const [user = '', ...password] = uri.user.split(':').map(unescapeText);
  if (!user && uri.user) throw new SettingError('SIP_TRUNK_URI: has a password but no user');
  return {
    peer: { host: uri.host, port: uri.port ?? undefined },
    transport,
    credentials: password.length > 0 ? { user, password: password.join(':') } : undefined,
  };
}

function readTlsFiles({ SIP_TLS_CA, SIP_TLS_CERT, SIP_TLS_KEY }: Settings): TlsFiles {
  if (SIP_TLS_CERT && !SIP_TLS_KEY) throw new SettingError('SIP_TLS_KEY: is needed with SIP_TLS_CERT');
  if (SIP_TLS_KEY && !SIP_TLS_CERT) throw new SettingError('SIP_TLS_CERT: is needed with SIP_TLS_KEY');
  const read = (setting: string, path: string | undefined, check: (pem: string) => unknown) =>
    path &&
    readSettingFile(setting, path, (pem) => {
      check(pem);
      return pem;
    });
  const ca = read('SIP_TLS_CA', SIP_TLS_CA, (pem) => new X509Certificate(pem));
  const cert = read('SIP_TLS_CERT', SIP_TLS_CERT, (pem) => new X509Certificate(pem));
  return { ca, cert, key: read('SIP_TLS_KEY', SIP_TLS_KEY, (key) => createSecureContext({ cert, key })) };
}

/** In the sandbox: loopback, a free port, and no peer until the sandbox carrier is up. */
export function trunkOptions(settings: Settings): Omit<TrunkOptions, 'log' | 'clock'> {
  if (!settings.SIP_TRUNK_URI) return { port: settings.SIP_PORT };
  const trunk = readTrunkUri(settings.SIP_TRUNK_URI);
  const badSource = settings.SIP_TRUNK_SOURCES.find((source) => !readRange(source));
  if (badSource) {
    throw new SettingError(`SIP_TRUNK_SOURCES: "${badSource}" must be an IP address, or a range such as 192.0.2.0/24`);
  }
  if (settings.SIP_REGISTER && !trunk.credentials) {
    throw new SettingError('SIP_REGISTER: needs a user and password in SIP_TRUNK_URI');
  }
  return {
    ...trunk,
    host: settings.SIP_HOST,
    port: settings.SIP_PORT ?? 5060,
    publicIp: settings.PUBLIC_IP,
    register: settings.SIP_REGISTER,
    srtp: settings.SIP_SRTP,
    sources: settings.SIP_TRUNK_SOURCES,
    numberFormat: settings.SIP_NUMBER_FORMAT,
    tls: readTlsFiles(settings),
  };
}

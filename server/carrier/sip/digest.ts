// Answers digest challenges (RFC 3261 §22, RFC 7616, RFC 8760).
import { createHash } from 'node:crypto';
import { quote, readParams, splitList, type Params } from './fields';
import { newToken, type Draft, type Fields, type SipResponse } from './message';

export interface Credentials {
  user: string;
  password: string;
}

const HASHES = new Map([
  ['md5', 'md5'],
  ['sha-256', 'sha256'],
  ['sha-512-256', 'sha512-256'],
]);
const MAX_CHALLENGES = 4;

interface Challenge {
  header: 'Authorization' | 'Proxy-Authorization';
  params: Params;
  hash: string;
  uses: number;
}

const asBytes = (text: string) => Buffer.from(text).toString('latin1');

function sign(challenge: Challenge, { user, password }: Credentials, { method, uri, sdp = '' }: Draft): string {
  const { params } = challenge;
  const hash = (...parts: string[]) => createHash(challenge.hash).update(parts.join(':'), 'latin1').digest('hex');
  const [realm = '', nonce = '', algorithm, opaque] = ['realm', 'nonce', 'algorithm', 'opaque'].map((name) =>
    params.get(name),
  );
  const offered = splitList(params.get('qop')?.toLowerCase() ?? '', ',');
  const qop = ['auth', 'auth-int'].find((kind) => offered.includes(kind));
  const count = (++challenge.uses).toString(16).padStart(8, '0');
  const cnonce = newToken();
  const secret = hash(asBytes(user), realm, asBytes(password));
  const key = algorithm?.toLowerCase().endsWith('-sess') ? hash(secret, nonce, cnonce) : secret;
  const subject = qop === 'auth-int' ? hash(method, uri, hash(sdp)) : hash(method, uri);
  const response = qop ? hash(key, nonce, count, cnonce, qop, subject) : hash(key, nonce, subject);
  return [
    `Digest username=${quote(asBytes(user))}, realm=${quote(realm)}, nonce=${quote(nonce)}`,
    `uri=${quote(uri)}, response="${response}"`,
    algorithm && `algorithm=${algorithm}`,
    opaque !== undefined && `opaque=${quote(opaque)}`,
    qop && `qop=${qop}, nc=${count}, cnonce="${cnonce}"`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The challenges met by one request and its retries. */
export class Challenges {
  private readonly byRealm = new Map<string, Challenge>();
  private rounds = 0;

  constructor(private readonly credentials: Credentials | undefined) {}

  /** Says whether the request is worth sending again. A second challenge that is not stale means a wrong password. */
  learn({ status, headers }: SipResponse): boolean {
    if (!this.credentials || (status !== 401 && status !== 407) || ++this.rounds > MAX_CHALLENGES) return false;
    const learnt = new Set<string>();
    for (const [asked, header] of [
      ['www-authenticate', 'Authorization'],
      ['proxy-authenticate', 'Proxy-Authorization'],
    ] as const) {
      for (const line of headers.lines(asked).filter((text) => /^digest\s/i.test(text))) {
        const params = readParams(splitList(line.slice('digest'.length), ','));
        const hash = HASHES.get((params.get('algorithm') ?? 'md5').toLowerCase().replace(/-sess$/, ''));
        const realm = `${header} ${params.get('realm')}`;
        const refused = this.byRealm.has(realm) && params.get('stale')?.toLowerCase() !== 'true';
        // A realm's challenges come in the carrier's order of preference.
        if (!hash || !params.has('nonce') || learnt.has(realm) || refused) continue;
        this.byRealm.set(realm, { header, params, hash, uses: 0 });
        learnt.add(realm);
      }
    }
    return learnt.size > 0;
  }

  sign(draft: Draft): Draft {
    const { credentials } = this;
    if (!credentials || this.byRealm.size === 0) return draft;
    const signatures: Record<string, string[]> = {};
    for (const challenge of this.byRealm.values()) {
      (signatures[challenge.header] ??= []).push(sign(challenge, credentials, draft));
    }
    return { ...draft, fields: { ...draft.fields, ...signatures } };
  }
}

/** The ACK for a 2xx carries its INVITE's credentials (RFC 3261 §13.2.2.4). */
export const signaturesOf = ({ fields }: Draft): Fields => ({
  Authorization: fields?.Authorization,
  'Proxy-Authorization': fields?.['Proxy-Authorization'],
});

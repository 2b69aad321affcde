// Keeps our address registered with the carrier (RFC 3261 §10).
import { readAddress, readCount, readUri } from './fields';
import { newToken, type Draft, type SipResponse } from './message';
import { ask, askCarrier } from './requests';
import type { Stack } from './stack';
import { stopped } from './timers';
import type { Hop } from './transport';

const WANTED_SECONDS = 300;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 120_000;
/** Carriers ban an address that keeps being refused, and that would stop its calls too. */
const AFTER_REFUSAL_MS = { required: 600_000, tentative: 3_600_000 };
const REFUSALS = [401, 403, 404, 405, 407, 501, 603];

/** Our own binding's lifetime, among those of the other servers on the account. */
function grantedSeconds({ headers }: SipResponse, contact: string | undefined): number | null {
  const ours = readUri(readAddress(contact ?? '').uri);
  const bindings = headers.list('contact').map(readAddress);
  const own = bindings.filter(({ uri }) => readUri(uri)?.host === ours?.host && readUri(uri)?.port === ours?.port);
  // A carrier may list us under the address that it saw, and then the shortest lifetime is the safe guess.
  const lifetimes = (own.length > 0 ? own : bindings).flatMap(({ params }) => readCount(params.get('expires')) ?? []);
  return lifetimes.length > 0 ? Math.min(...lifetimes) : readCount(headers.first('expires'));
}

export class Registration {
  /** Why calls from the carrier may not reach us. */
  problem: string | null = null;
  private readonly callId = newToken();
  private readonly tag = newToken();
  private cseq = 0;
  private seconds = WANTED_SECONDS;
  private failures = 0;
  private registrar: Hop | null = null;
  private state: 'idle' | 'asking' | 'refused' | 'closed' = 'idle';
  private stopTimer = stopped;

  /** While it is not `required`, failing to register is no fault: the carrier may know us by address alone. */
  constructor(
    private readonly stack: Stack,
    private readonly user: string,
    private required: boolean,
  ) {}

  /** Registers now, unless that is under way or was refused. */
  renew() {
    if (this.state !== 'idle') return;
    this.state = 'asking';
    this.stopTimer();
    askCarrier(this.stack, {
      draft: () => this.draft(this.seconds),
      failed: (why) => this.failed(why, false),
      response: (response, { request, contact }) => {
        const { status, headers } = response;
        if (status < 200 || this.state === 'closed') return;
        if (status < 300) return this.registered(request.hop, grantedSeconds(response, contact) ?? this.seconds);
        const least = Math.min(readCount(headers.first('min-expires')) ?? 0, 86_400);
        if (status !== 423 || least <= this.seconds) return this.failed(`status ${status}`, REFUSALS.includes(status));
        this.seconds = least;
        this.renewAfter(0, 'idle');
      },
    });
  }

  close() {
    this.state = 'closed';
    this.stopTimer();
    if (!this.registrar) return;
    const outcomes = this.stack.clients.unheeded({ method: 'REGISTER', callId: this.callId });
    ask(this.stack, this.registrar, { ...outcomes, draft: () => this.draft(0) });
  }

  private draft(seconds: number): Draft {
    const { carrier, wire } = this.stack;
    const account = `<sip:${encodeURIComponent(this.user).replaceAll('%2B', '+')}@${carrier.domain}>`;
    return {
      method: 'REGISTER',
      uri: `sip:${carrier.place}${wire.transportParam}`,
      callId: this.callId,
      from: `${account};tag=${this.tag}`,
      to: account,
      cseq: ++this.cseq,
      routes: [],
      fields: { Expires: String(seconds) },
    };
  }

  private registered(registrar: Hop, seconds: number) {
    if (!this.registrar || this.problem) this.stack.log.info('Registered with the carrier');
    this.registrar = registrar;
    this.required = true;
    this.problem = null;
    this.failures = 0;
    this.renewAfter(Math.max(Math.min(seconds, this.seconds) * 500, 1000), 'idle');
  }

  private failed(why: string, refused: boolean) {
    if (this.state === 'closed') return;
    const { log } = this.stack;
    if (this.required) {
      this.problem = `Registering with the carrier failed (${why}). Check SIP_TRUNK_URI, or set SIP_REGISTER=false`;
      log.warn(this.problem);
    } else if (this.failures === 0) {
      log.info(`The carrier took no registration (${why}), so it must send calls to this server's address`);
    }
    const backOff = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    // Credentials that have worked get a few quick tries first.
    if (!refused || (this.registrar && this.failures <= 3)) this.renewAfter(backOff, 'idle');
    else this.renewAfter(AFTER_REFUSAL_MS[this.required ? 'required' : 'tentative'], 'refused');
  }

  private renewAfter(ms: number, state: 'idle' | 'refused') {
    this.state = state;
    this.stopTimer = this.stack.timers.after(ms, () => {
      this.state = 'idle';
      this.renew();
    });
  }
}

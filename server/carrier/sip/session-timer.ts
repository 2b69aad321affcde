// Session timers (RFC 4028): one side refreshes the call, and the other ends it if that stops.
import { readCount, readValue } from './fields';
import type { Fields, SipMessage, SipRequest, SipResponse } from './message';
import { stopped, type Timers } from './timers';

export const MIN_SESSION_SECONDS = 90;
/** Refreshing early is always allowed, and a week is within what a timer can hold. */
const MAX_SESSION_SECONDS = 7 * 86_400;

function readSeconds({ headers }: SipMessage, name: string) {
  const { value, params } = readValue(headers.first(name) ?? '');
  const seconds = readCount(value);
  if (!seconds) return null;
  return { seconds: Math.min(seconds, MAX_SESSION_SECONDS), refresher: params.get('refresher')?.toLowerCase() };
}

const knowsTimers = ({ headers }: SipMessage) => headers.has('supported', 'timer') || headers.has('require', 'timer');

/** Only a sender that knows of timers can act on a 422. */
export const isTooBrief = (request: SipRequest) =>
  (readSeconds(request, 'session-expires')?.seconds ?? Infinity) < MIN_SESSION_SECONDS && knowsTimers(request);

export class SessionTimer {
  private seconds = 0;
  private least = MIN_SESSION_SECONDS;
  private weRefresh = false;
  private stopTimer = stopped;

  constructor(
    private readonly timers: Timers,
    private readonly due: { refresh(): void; expired(): void },
  ) {}

  /** Starts a new period, and gives the headers for our 2xx. */
  accept(request: SipRequest): Fields {
    const asked = readSeconds(request, 'session-expires');
    this.least = Math.max(this.least, readSeconds(request, 'min-se')?.seconds ?? 0);
    if (asked) this.start(asked.seconds, asked.refresher === 'uas' || !knowsTimers(request));
    else this.carryOn();
    if (!this.seconds) return {};
    return {
      'Session-Expires': `${this.seconds};refresher=${this.weRefresh ? 'uas' : 'uac'}`,
      Require: knowsTimers(request) ? 'timer' : undefined,
    };
  }

  /** Starts a new period from the 2xx to a request of ours. */
  confirm(response: SipResponse) {
    const granted = readSeconds(response, 'session-expires');
    if (granted) this.start(granted.seconds, granted.refresher !== 'uas');
    else this.carryOn();
  }

  /** Takes the minimum from a 422, and says whether it is news. */
  lengthen(response: SipResponse): boolean {
    const least = readSeconds(response, 'min-se')?.seconds ?? 0;
    if (least <= this.seconds) return false;
    this.seconds = this.least = least;
    return true;
  }

  get refreshFields(): Fields {
    const seconds = Math.max(this.seconds, this.least);
    return { 'Session-Expires': `${seconds};refresher=uac`, 'Min-SE': String(this.least) };
  }

  /** By default, soon enough to leave a few more tries in the period. */
  retry(ms = (this.seconds * 1000) / 8) {
    if (!this.weRefresh) return;
    this.stop();
    this.stopTimer = this.timers.after(ms, this.due.refresh);
  }

  stop() {
    this.stopTimer();
  }

  /** When the header is left out we expect no more refreshes, but go on sending ours, which a proxy may count on. */
  private carryOn() {
    this.start(this.weRefresh ? this.seconds : 0, this.weRefresh);
  }

  private start(seconds: number, weRefresh: boolean) {
    this.stop();
    this.seconds = seconds;
    this.weRefresh = weRefresh;
    if (!seconds) return;
    const ms = Math.max(seconds, 4) * 1000;
    this.stopTimer = weRefresh
      ? this.timers.after(ms / 2, this.due.refresh)
      : this.timers.after(ms - Math.min(32_000, ms / 3), this.due.expired);
  }
}

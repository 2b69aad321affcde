// Requests that we send, repeated until answered (RFC 3261 §17.1, with the Accepted state of RFC 6026).
import { readAddress, readUri } from './fields';
import { newToken, writeRequest, type Draft, type SipResponse } from './message';
import { stopped, T2, TRANSACTION_MS } from './timers';
import type { Hop } from './transport';
import type { Wire } from './wire';

export interface Outcomes {
  /** Each provisional response and the final one; for an INVITE every 2xx, repeats and forks included. */
  response(response: SipResponse, sent: ClientTransaction): void;
  failed(why: string): void;
}

/** What another process needs to cancel an INVITE. */
export type SentRequest = { draft: Draft; hop: Hop; branch: string; via: string | null };

const NEEDS_CONTACT = new Set(['INVITE', 'UPDATE', 'REGISTER', 'OPTIONS']);
const newBranch = () => `z9hG4bK${newToken()}`;

export class ClientTransaction {
  private state: 'trying' | 'proceeding' | 'accepted' | 'completed' | 'ended' = 'trying';
  private cancelling = false;
  private muted = false;
  private stopRepeats = stopped;
  private stopLife = stopped;
  /** The Contact that went out, once it has. */
  contact: string | undefined;

  constructor(
    private readonly table: ClientTransactions,
    readonly request: SentRequest,
    private readonly outcomes: Outcomes,
  ) {
    this.endAfter(TRANSACTION_MS);
  }

  get unanswered() {
    return this.state === 'trying' || this.state === 'proceeding';
  }

  start(onSent: () => void) {
    const { wire } = this.table;
    const { draft, hop, branch } = this.request;
    const transmit = () =>
      wire.send(
        hop,
        (link) => {
          const isFirst = this.request.via === null;
          if (this.muted || !this.unanswered) return null;
          this.request.via ??= wire.via(link, branch);
          if (NEEDS_CONTACT.has(draft.method)) {
            const account = draft.method === 'REGISTER' ? readUri(readAddress(draft.to).uri)?.user : undefined;
            this.contact = wire.contact(link, account);
          }
          if (isFirst) onSent();
          return writeRequest(draft, this.request.via, this.contact);
        },
        (why) => this.end(why),
      );
    if (!wire.reliable) this.stopRepeats = wire.timers.retransmit(transmit, draft.method === 'INVITE' ? Infinity : T2);
    transmit();
  }

  /** Takes over an INVITE that a process which is now dead had sent. */
  adopt() {
    this.state = 'proceeding';
    this.cancel();
  }

  /** CANCEL has to wait for a provisional response (RFC 3261 §9.1). */
  cancel() {
    if (this.cancelling) return;
    this.cancelling = true;
    if (this.state === 'proceeding') this.sendCancel();
  }

  /** Stops asking a hop that seems dead. An INVITE stays on watch, since a late answer has to be undone. */
  abandon() {
    this.muted = true;
    this.stopRepeats();
    if (this.request.draft.method === 'INVITE') this.cancel();
    else this.end('it was abandoned');
  }

  receive(response: SipResponse) {
    const { draft, hop, via } = this.request;
    const { status } = response;
    if (draft.method !== 'INVITE') {
      // Repeats of the final response match nothing and are dropped, which is all that timer K is for.
      if (status >= 200) this.forget();
      return this.outcomes.response(response, this);
    }
    this.stopRepeats();
    if (status < 200) {
      if (!this.unanswered) return;
      if (this.state === 'trying') {
        this.state = 'proceeding';
        this.stopLife();
        if (this.cancelling) this.sendCancel();
      }
    } else if (status < 300) {
      if (this.unanswered) this.settle('accepted');
    } else {
      if (this.state === 'accepted') return;
      const ack = { ...draft, method: 'ACK', to: response.to, fields: {}, sdp: undefined };
      this.table.wire.send(hop, () => via && writeRequest(ack, via));
      if (!this.unanswered) return;
      this.settle('completed');
    }
    this.outcomes.response(response, this);
  }

  private sendCancel() {
    const draft = { ...this.request.draft, method: 'CANCEL', fields: {}, sdp: undefined };
    this.table.open({ ...this.request, draft }, this.table.unheeded(draft)).start(stopped);
    this.endAfter(TRANSACTION_MS);
  }

  private settle(state: 'accepted' | 'completed') {
    this.state = state;
    this.endAfter(TRANSACTION_MS);
  }

  private endAfter(ms: number) {
    this.stopLife();
    this.stopLife = this.table.wire.timers.after(ms, () => this.end('it does not answer'));
  }

  private end(why: string) {
    const { unanswered } = this;
    this.forget();
    if (unanswered) this.outcomes.failed(why);
  }

  private forget() {
    this.state = 'ended';
    this.stopRepeats();
    this.stopLife();
    this.table.live.delete(`${this.request.branch} ${this.request.draft.method}`);
  }
}

export class ClientTransactions {
  readonly live = new Map<string, ClientTransaction>();

  constructor(readonly wire: Wire) {}

  open(request: SentRequest, outcomes: Outcomes): ClientTransaction {
    const transaction = new ClientTransaction(this, request, outcomes);
    this.live.set(`${request.branch} ${request.draft.method}`, transaction);
    return transaction;
  }

  send(draft: Draft, hop: Hop, outcomes: Outcomes, onSent?: (request: SentRequest) => void): ClientTransaction {
    const transaction = this.open({ draft, hop, branch: newBranch(), via: null }, outcomes);
    transaction.start(() => onSent?.(transaction.request));
    return transaction;
  }

  /** The ACK for a 2xx is no transaction. Gives a function that sends it, the same each time. */
  acknowledger(draft: Draft, hop: () => Hop): () => void {
    const branch = newBranch();
    return () => this.wire.send(hop(), (link) => writeRequest(draft, this.wire.via(link, branch)));
  }

  /** For a request whose answer changes nothing. */
  unheeded({ method, callId }: Pick<Draft, 'method' | 'callId'>): Outcomes {
    return { response() {}, failed: (why) => this.wire.log.debug({ method, callId, why }, 'A SIP request failed') };
  }

  receive(response: SipResponse) {
    this.live.get(`${response.via.params.get('branch')} ${response.method}`)?.receive(response);
  }
}

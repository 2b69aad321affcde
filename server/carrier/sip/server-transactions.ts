// Requests that we receive: each is passed on once, and its repeats get the same answer (RFC 3261 §17.2).
import { splitList } from './fields';
import { newToken, writeResponse, type Content, type Fields, type SipRequest } from './message';
import { stopped, T2, T4, TRANSACTION_MS } from './timers';
import { defaultPort, type Hop } from './transport';
import type { Wire } from './wire';

/** Where a request's answers go, and the headers that they all repeat. Plain JSON. */
export type ReplyPath = { source: Hop; sentBy: Hop; rport: boolean; fields: Fields };

export function sendReply(wire: Wire, path: ReplyPath, status: number, content: Content = {}, withContact = false) {
  // RFC 3261 §18.2.2: down the request's own connection while that lasts, else to the port in its Via.
  const toSource = wire.reliable ? wire.transport.isConnected(path.source) : path.rport;
  wire.send(toSource ? path.source : path.sentBy, (link) => {
    const contact = withContact ? wire.contact(link) : undefined;
    return writeResponse(status, { ...path.fields, Contact: contact, ...content.fields }, content.sdp);
  });
}

function stampedVias(request: SipRequest, source: Hop): string[] {
  const [top = '', ...others] = request.headers.list('via');
  const rport = request.via.params.has('rport');
  if (!rport && request.via.host === source.address) return [top, ...others];
  const kept = splitList(top, ';').filter((part) => !/^(rport|received)\s*(=|$)/i.test(part));
  return [[...kept, `received=${source.address}`, ...(rport ? [`rport=${source.port}`] : [])].join(';'), ...others];
}

export class ServerTransaction {
  /** The tag on our side of the dialog. */
  readonly tag: string;
  readonly path: ReplyPath;
  /** The final status, once there is one. */
  status: number | null = null;
  onCancel = stopped;
  repeat = stopped;
  private stopRepeats = stopped;
  private stopLife = stopped;

  constructor(
    private readonly wire: Wire,
    readonly request: SipRequest,
    source: Hop,
    private readonly forget: () => void,
    tag = newToken(),
  ) {
    this.tag = request.toTag || tag;
    this.path = {
      source,
      sentBy: { address: source.address, port: request.via.port ?? defaultPort(wire.transport.name) },
      rport: request.via.params.has('rport'),
      fields: {
        Via: stampedVias(request, source),
        From: request.from,
        To: request.toTag ? request.to : `${request.to};tag=${this.tag}`,
        'Call-ID': request.callId,
        CSeq: `${request.cseq} ${request.method}`,
      },
    };
  }

  respond(status: number, { fields, sdp }: Content = {}) {
    if (this.status !== null) return;
    const { wire, path } = this;
    const { method, headers, to } = this.request;
    const setsTarget = status > 100 && status < 300 && (method === 'INVITE' || method === 'UPDATE');
    const own = status === 100 ? { To: to } : { 'Record-Route': setsTarget ? headers.lines('record-route') : [] };
    this.repeat = () => sendReply(wire, path, status, { fields: { ...own, ...fields }, sdp }, setsTarget);
    this.repeat();
    if (status < 200) return;
    this.status = status;
    this.onCancel = stopped;
    if (method === 'INVITE' && status >= 300 && !wire.reliable) {
      this.stopRepeats = wire.timers.retransmit(this.repeat, T2);
    }
    this.stopLife = wire.timers.after(TRANSACTION_MS, this.forget);
  }

  /** Takes the ACK for a refusal. The ACK for a 2xx belongs to the dialog. */
  takesAck(): boolean {
    if (this.status === null || this.status < 300) return false;
    this.stopRepeats();
    this.stopLife();
    this.repeat = stopped;
    this.stopLife = this.wire.timers.after(T4, this.forget);
    return true;
  }
}

/** Room for 500 calls a second, each of which keeps a few transactions for 32 s. */
const MAX_TRANSACTIONS = 100_000;

// Call-ID and CSeq keep apart the requests of old equipment, whose branches are not unique.
const keyOf = ({ via, callId, cseq }: SipRequest, method: string) =>
  `${via.params.get('branch')} ${via.host} ${via.port} ${callId} ${cseq} ${method}`;

export class ServerTransactions {
  readonly live = new Map<string, ServerTransaction>();
  /** Tells an INVITE that has reached us by a second path (RFC 3261 §8.2.2.2). */
  private readonly openings = new Set<string>();

  constructor(private readonly wire: Wire) {}

  /** The INVITE that an ACK or CANCEL refers to. */
  inviteOf(request: SipRequest): ServerTransaction | undefined {
    return this.live.get(keyOf(request, 'INVITE'));
  }

  /** Gives null for a request that needs nothing more: a repeat, a twin, or one past the limit. */
  open(request: SipRequest, source: Hop): ServerTransaction | null {
    const key = keyOf(request, request.method);
    const known = this.live.get(key);
    known?.repeat();
    if (known) return null;
    const tag = request.method === 'CANCEL' ? this.inviteOf(request)?.tag : undefined;
    const { method, toTag, callId, fromTag, cseq, uri } = request;
    const opening = method === 'INVITE' && !toTag ? `${callId} ${fromTag} ${cseq} ${uri}` : '';
    const forget = () => {
      this.live.delete(key);
      this.openings.delete(opening);
    };
    const transaction = new ServerTransaction(this.wire, request, source, forget, tag);
    const full = this.live.size >= MAX_TRANSACTIONS && method !== 'BYE' && method !== 'CANCEL';
    if (full || this.openings.has(opening)) {
      sendReply(this.wire, transaction.path, full ? 503 : 482);
      return null;
    }
    this.live.set(key, transaction);
    if (opening) this.openings.add(opening);
    return transaction;
  }
}

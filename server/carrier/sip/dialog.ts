// A dialog's addressing: who the two sides are, and the route between them (RFC 3261 §12).
import { isIP } from 'node:net';
import type { SentRequest } from './client-transactions';
import { signaturesOf } from './digest';
import { readAddress, readUri } from './fields';
import type { Content, Draft, SipMessage, SipResponse } from './message';
import { ask } from './requests';
import type { ServerTransaction } from './server-transactions';
import type { Stack } from './stack';
import { defaultPort, type Hop } from './transport';

/** Plain JSON. */
export type DialogState = {
  callId: string;
  local: string;
  remote: string;
  target: string;
  routes: string[];
  cseq: number;
  /** The carrier's server that the call came from or went to. */
  hop: Hop;
};

function contactOf({ headers }: SipMessage): string | undefined {
  const { uri } = readAddress(headers.list('contact')[0] ?? '');
  return readUri(uri) && !/\s/.test(uri) ? uri : undefined;
}

export class Dialog {
  constructor(
    private readonly stack: Stack,
    readonly state: DialogState,
  ) {}

  static received(stack: Stack, { request, tag, path }: ServerTransaction): Dialog {
    return new Dialog(stack, {
      callId: request.callId,
      local: `${request.to};tag=${tag}`,
      remote: request.from,
      target: contactOf(request) ?? readAddress(request.from).uri,
      routes: request.headers.list('record-route'),
      cseq: 0,
      hop: path.source,
    });
  }

  static placed(stack: Stack, { draft, hop }: SentRequest, response: SipResponse): Dialog {
    return new Dialog(stack, {
      callId: draft.callId,
      local: draft.from,
      remote: response.to,
      target: contactOf(response) ?? draft.uri,
      routes: response.headers.list('record-route').reverse(),
      cseq: draft.cseq,
      hop,
    });
  }

  /** A re-INVITE or UPDATE, or the 2xx for one, may move the far side. */
  retarget(message: SipMessage, hop: Hop) {
    this.state.target = contactOf(message) ?? this.state.target;
    this.state.hop = hop;
  }

  /**
   * The first route, or else the target, when that is one of the carrier's addresses. Otherwise it is a name, a private
   * address or a stranger, and the server that the call already passes through is asked to forward the request.
   */
  nextHop(): Hop {
    const { routes, target, hop } = this.state;
    const { carrier, wire } = this.stack;
    if (wire.transport.isConnected(hop)) return hop;
    const next = readUri(routes[0] ? readAddress(routes[0]).uri : target);
    if (next && isIP(next.host) && carrier.admits(next.host)) {
      return { address: next.host, port: next.port ?? defaultPort(wire.transport.name) };
    }
    // A connection that the carrier made came from a port on which nothing listens.
    const servers = wire.reliable ? carrier.hops() : [];
    return servers.find(({ address }) => address === hop.address) ?? servers[0] ?? hop;
  }

  draft(method: string, content: Content = {}, cseq = ++this.state.cseq): Draft {
    const { callId, local, remote, target, routes } = this.state;
    const draft = { ...content, method, callId, from: local, to: remote, cseq, uri: target, routes };
    const first = routes[0] && readAddress(routes[0]).uri;
    if (!first || readUri(first)?.params.has('lr')) return draft;
    // A strict router wants its own URI on the request line (RFC 3261 §12.2.1.1).
    return { ...draft, uri: first, routes: [...routes.slice(1), `<${target}>`] };
  }

  /** Sends a request whose answer changes nothing. */
  tell(method: string, content?: Content) {
    const outcomes = this.stack.clients.unheeded({ method, callId: this.state.callId });
    ask(this.stack, this.nextHop(), { ...outcomes, draft: () => this.draft(method, content) });
  }

  /** Sends the ACK for a 2xx, and gives a function that sends it again. */
  acknowledge({ draft: invite }: SentRequest): () => void {
    const ack = this.draft('ACK', { fields: signaturesOf(invite) }, invite.cseq);
    const send = this.stack.clients.acknowledger(ack, () => this.nextHop());
    send();
    return send;
  }
}

const MAX_FORKS = 32;

/** Every 2xx for an INVITE is acknowledged, each repeat again, and one that nobody wants is then hung up. */
export class Answers {
  private readonly acks = new Map<string, () => void>();

  constructor(private readonly stack: Stack) {}

  /** Gives the dialog if it is new and wanted. `usedCseq` is the highest that its early form sent. */
  take(response: SipResponse, sent: SentRequest, wanted: boolean, usedCseq = 0): Dialog | null {
    if (response.status < 200 || response.status >= 300) return null;
    const key = `${sent.branch} ${response.toTag}`;
    const repeat = this.acks.get(key);
    repeat?.();
    if (repeat || this.acks.size >= MAX_FORKS) return null;
    const dialog = Dialog.placed(this.stack, sent, response);
    dialog.state.cseq = Math.max(dialog.state.cseq, usedCseq);
    this.acks.set(key, dialog.acknowledge(sent));
    if (!wanted) dialog.tell('BYE');
    return wanted ? dialog : null;
  }
}

// Checks each request from the carrier and hands it to its transaction or call (RFC 3261 §8.2).
import type { IncomingSipCall } from './contract';
import { receiveCall } from './incoming';
import { CAPABILITIES, type Content, type SipRequest } from './message';
import { ServerTransactions, type ServerTransaction } from './server-transactions';
import { isTooBrief, MIN_SESSION_SECONDS } from './session-timer';
import { callKey, type Stack } from './stack';
import type { Hop } from './transport';

const METHODS = CAPABILITIES.Allow.split(', ');
const EXTENSIONS = CAPABILITIES.Supported.split(', ');

function objectionTo(request: SipRequest): [status: number, content?: Content] | null {
  const { method, uri, headers, body } = request;
  if (!METHODS.includes(method)) return [405, { fields: { Allow: CAPABILITIES.Allow } }];
  if (method === 'BYE' || method === 'CANCEL') return null;
  if (!/^(sips?|tel):/i.test(uri)) return [416];
  const unknown = headers.list('require').filter((name) => !EXTENSIONS.includes(name.toLowerCase()));
  if (unknown.length > 0) return [420, { fields: { Unsupported: unknown.join(', ') } }];
  if (method !== 'INVITE' && method !== 'UPDATE') return null;
  if (body && !/^(application\/sdp|multipart\/)/i.test(headers.first('content-type') ?? 'application/sdp')) {
    return [415, { fields: { Accept: 'application/sdp' } }];
  }
  return isTooBrief(request) ? [422, { fields: { 'Min-SE': String(MIN_SESSION_SECONDS) } }] : null;
}

export class Dispatch {
  onCall: ((call: IncomingSipCall) => void) | null = null;
  accepting = true;
  readonly transactions: ServerTransactions;

  constructor(private readonly stack: Stack) {
    this.transactions = new ServerTransactions(stack.wire);
  }

  receive(request: SipRequest, source: Hop) {
    const { method, callId, toTag } = request;
    const call = this.stack.calls.get(callKey(callId, toTag));
    if (method === 'ACK') {
      if (!this.transactions.inviteOf(request)?.takesAck()) call?.receiveAck(request);
      return;
    }
    const transaction = this.transactions.open(request, source);
    if (!transaction) return;
    try {
      const objection = objectionTo(request);
      if (objection) transaction.respond(...objection);
      else if (method === 'CANCEL') this.cancel(transaction);
      else if (call) call.receive(transaction);
      else if (toTag) transaction.respond(481);
      else if (method === 'INVITE') this.invite(transaction);
      else if (method === 'OPTIONS') this.options(transaction);
      else transaction.respond(481);
    } catch (error) {
      transaction.respond(500);
      throw error;
    }
  }

  private cancel(transaction: ServerTransaction) {
    const invite = this.transactions.inviteOf(transaction.request);
    transaction.respond(invite ? 200 : 481);
    invite?.onCancel();
  }

  private options(transaction: ServerTransaction) {
    transaction.respond(this.accepting ? 200 : 503, { fields: { ...CAPABILITIES, Accept: 'application/sdp' } });
  }

  private invite(transaction: ServerTransaction) {
    if (!this.onCall) return transaction.respond(503);
    const call = receiveCall(this.stack, transaction);
    try {
      if (call) this.onCall(call);
    } catch (error) {
      call?.refuse(500);
      throw error;
    }
  }
}

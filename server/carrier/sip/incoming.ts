// A call from the carrier, from its INVITE until it is answered or refused.
import { randomInt } from 'node:crypto';
import type { IncomingSipCall, SipEvent } from './contract';
import { Dialog } from './dialog';
import { CallEvents } from './events';
import { callerNumber, dialledNumber } from './identity';
import { CAPABILITIES, type SipRequest } from './message';
import { Negotiation } from './negotiation';
import { sdpOf, type RemoteAudio } from './sdp';
import type { ServerTransaction } from './server-transactions';
import { Session } from './session';
import { callKey, type LiveCall, type Stack } from './stack';
import type { Stop } from './timers';

/** Gives null after refusing an INVITE whose audio we can't use. */
export function receiveCall(stack: Stack, invite: ServerTransaction): IncomingSipCall | null {
  const negotiation = new Negotiation(stack.wire.ownAddress, stack.srtp);
  const sdp = sdpOf(invite.request);
  const offer = sdp === null ? null : negotiation.read(sdp);
  if (sdp === null || offer) return new IncomingCall(stack, invite, negotiation, offer);
  const needs = stack.srtp === 'required' ? 'G.711 over SRTP, which SIP_SRTP requires' : 'usable G.711 audio';
  stack.log.warn({ sipCallId: invite.request.callId }, `A call was refused, since its offer has no ${needs}`);
  invite.respond(488);
  return null;
}

class IncomingCall implements IncomingSipCall, LiveCall {
  readonly id: string;
  readonly to: string;
  readonly from: string | null;
  private readonly events: CallEvents;
  private readonly session: Session;
  /** The caller requires PRACK (RFC 3262). */
  private readonly reliable: boolean;
  private rseq = randomInt(1, 2 ** 30);
  private unconfirmed: { hasSdp: boolean; stop: Stop } | null = null;
  /** The response that waits for the last one's PRACK. */
  private next: (() => void) | null = null;
  private answering = false;

  constructor(
    private readonly stack: Stack,
    private readonly invite: ServerTransaction,
    private readonly negotiation: Negotiation,
    private readonly offer: RemoteAudio | null,
  ) {
    const { request } = invite;
    this.id = request.callId;
    this.to = dialledNumber(request, stack.credentials?.user);
    this.from = callerNumber(request, this.to);
    this.reliable = request.headers.has('require', '100rel');
    this.events = new CallEvents(stack.log);
    const owner = { stack, negotiation, events: this.events, weCalled: false, finish: () => this.finish(487) };
    this.session = new Session(owner, Dialog.received(stack, invite));
    stack.calls.set(callKey(this.id, invite.tag), this);
    invite.onCancel = () => {
      this.events.ended('cancelled');
      this.finish(487);
    };
    invite.respond(100);
    this.events.save({ stage: 'ringing', path: invite.path });
  }

  listen(listener: (event: SipEvent) => void) {
    this.events.listener = listener;
  }

  ring() {
    if (!this.next) this.progress(180, false);
  }

  playEarly(rtpPort: number) {
    // With no offer in the INVITE, ours can only go in a reliable response.
    if (!this.offer && !this.reliable) return this.ring();
    if (this.answering) return;
    this.negotiation.port = rtpPort;
    this.progress(183, true);
  }

  answer(rtpPort: number) {
    if (this.answering) return;
    this.answering = true;
    this.negotiation.port = rtpPort;
    const send = () => {
      if (this.invite.status !== null) return;
      this.unconfirmed?.stop();
      this.session.accept(this.invite, this.describe());
    };
    // A 200 may not overtake a reliable response that has SDP (RFC 3262 §3).
    this.next = this.unconfirmed?.hasSdp ? send : null;
    if (!this.next) send();
  }

  refuse(status: number) {
    this.events.silence();
    if (this.invite.status === 200) this.session.hangUp();
    else this.finish(status >= 400 && status < 700 ? status : 500);
  }

  end() {
    this.refuse(480);
  }

  drop() {
    this.events.ended('carrier_failure');
    if (this.invite.status === 200) this.session.hangUp(true);
    else this.finish(503);
  }

  receiveAck(ack: SipRequest) {
    this.session.receiveAck(ack);
  }

  receive(transaction: ServerTransaction) {
    const { method, fromTag } = transaction.request;
    if (fromTag !== this.invite.request.fromTag) return transaction.respond(481);
    if (method === 'PRACK') return this.receivePrack(transaction);
    if (method === 'BYE' && this.invite.status === null) this.events.ended('cancelled');
    this.session.receive(transaction);
  }

  /** Our answer, or our offer if the INVITE had none. Once that offer is answered, there is no more to say. */
  private describe(): string | undefined {
    const { session, negotiation, offer } = this;
    if (offer) {
      if (!session.peer) session.setPeer(negotiation.takeOffer(offer));
      return negotiation.describe();
    }
    session.offering = !session.peer;
    return session.offering ? negotiation.offer() : undefined;
  }

  private progress(status: number, withSdp: boolean) {
    if (this.invite.status !== null || this.answering) return;
    if (this.unconfirmed) {
      this.next = () => this.progress(status, withSdp);
      return;
    }
    const sdp = withSdp ? this.describe() : undefined;
    const numbering = this.reliable ? { Require: '100rel', RSeq: String(++this.rseq) } : {};
    this.invite.respond(status, { fields: { ...CAPABILITIES, ...numbering }, sdp });
    if (!this.reliable) return;
    const stop = this.stack.timers.retransmit(this.invite.repeat, Infinity, () => this.giveUp(500));
    this.unconfirmed = { hasSdp: sdp !== undefined, stop };
  }

  private receivePrack(transaction: ServerTransaction) {
    const { request } = transaction;
    const [rseq, cseq] = (request.headers.first('rack') ?? '').split(/\s+/).map(Number);
    if (!this.unconfirmed || rseq !== this.rseq || cseq !== this.invite.request.cseq) return transaction.respond(481);
    const { session, next, unconfirmed } = this;
    unconfirmed.stop();
    this.unconfirmed = this.next = null;
    const bringsAnswer = unconfirmed.hasSdp && session.offering;
    const offer = !bringsAnswer && session.peer && sdpOf(request);
    transaction.respond(200, { sdp: (offer && session.answerOffer(transaction, offer)) || undefined });
    if (bringsAnswer && !session.takeAnswer(request)) return this.giveUp(488);
    next?.();
  }

  private giveUp(status: number) {
    this.events.ended('carrier_failure', status);
    this.finish(status);
  }

  /** `status` is sent only if the INVITE has had no final response. */
  private finish(status: number) {
    this.unconfirmed?.stop();
    this.invite.respond(status);
    this.stack.calls.delete(callKey(this.id, this.invite.tag));
  }
}

// What goes on inside a call's dialog, whichever side placed it: new offers, refreshes, digits and the BYE.
import { randomInt } from 'node:crypto';
import type { RtpPeer } from '../../media/contract';
import type { SipEnding } from './contract';
import type { Dialog } from './dialog';
import type { CallEvents } from './events';
import { CAPABILITIES, type SipMessage, type SipRequest, type SipResponse } from './message';
import type { Negotiation } from './negotiation';
import { ask } from './requests';
import { sdpOf } from './sdp';
import type { ServerTransaction } from './server-transactions';
import { SessionTimer } from './session-timer';
import type { Stack } from './stack';
import { stopped, T2, TRANSACTION_MS, type Stop } from './timers';

interface SessionOwner {
  stack: Stack;
  negotiation: Negotiation;
  events: CallEvents;
  weCalled: boolean;
  /** The dialog is over. */
  finish(): void;
}

const NUMBERED_KEYS: Record<string, string> = { 10: '*', 11: '#' };

function digitOf({ headers, body }: SipRequest): string | undefined {
  if (!/^application\/dtmf/i.test(headers.first('content-type') ?? '')) return undefined;
  const key = /^(?:signal ?= ?)?(1[01]|[\d*#A-D]) ?$/im.exec(body)?.[1];
  return key && (NUMBERED_KEYS[key] ?? key.toUpperCase());
}

export class Session {
  /** Null until the first offer has its answer. */
  peer: RtpPeer | null = null;
  /** An offer of ours awaits its answer. */
  offering = false;
  private state: 'early' | 'confirmed' | 'leaving' | 'over' = 'early';
  private remoteCseq = -1;
  private takesUpdate = false;
  private refreshing = false;
  private unacknowledged: { cseq: number; bringsAnswer: boolean; stop: Stop } | null = null;
  private readonly timer: SessionTimer;

  constructor(
    private readonly owner: SessionOwner,
    public dialog: Dialog,
  ) {
    this.timer = new SessionTimer(owner.stack.timers, {
      refresh: () => this.refresh(),
      expired: () => this.fail('its session timer ran out'),
    });
  }

  setPeer(peer: RtpPeer) {
    this.peer = peer;
    this.offering = false;
    this.owner.events.peer(peer);
  }

  /** Says whether the message held an answer that we can use. */
  takeAnswer(message: SipMessage): boolean {
    const peer = this.owner.negotiation.takeAnswer(sdpOf(message));
    if (peer) this.setPeer(peer);
    return peer !== null;
  }

  /** Our INVITE was answered. */
  confirm(dialog: Dialog, response: SipResponse) {
    this.dialog = dialog;
    this.state = 'confirmed';
    this.noteMethods(response);
    this.timer.confirm(response);
    this.save();
  }

  /** Answers an INVITE with 200, which is repeated until its ACK comes (RFC 3261 §13.3.1.4). */
  accept(transaction: ServerTransaction, sdp: string | undefined) {
    const { request } = transaction;
    this.state = 'confirmed';
    this.remoteCseq = Math.max(this.remoteCseq, request.cseq);
    this.noteMethods(request);
    transaction.respond(200, { fields: { ...CAPABILITIES, ...this.timer.accept(request) }, sdp });
    const stop = this.owner.stack.timers.retransmit(transaction.repeat, T2, () => {
      this.unacknowledged = null;
      this.fail('our 200 was never acknowledged');
    });
    this.unacknowledged = { cseq: request.cseq, bringsAnswer: this.offering, stop };
    this.save();
  }

  receiveAck(ack: SipRequest) {
    const waiting = this.unacknowledged;
    if (waiting?.cseq !== ack.cseq) return;
    this.stopAwaitingAck();
    if (this.state === 'leaving') return this.hangUp();
    if (!waiting.bringsAnswer || this.takeAnswer(ack)) return;
    this.offering = false;
    // After a re-INVITE, the media that was agreed before still stands.
    if (!this.peer) this.fail('its ACK had no answer that we can use');
  }

  receive(transaction: ServerTransaction) {
    const { request } = transaction;
    if (request.method === 'BYE') {
      transaction.respond(200);
      return this.close('hung_up');
    }
    if (request.cseq < this.remoteCseq) return transaction.respond(500);
    this.remoteCseq = request.cseq;
    if (request.method === 'INVITE' || request.method === 'UPDATE') return this.change(transaction);
    const digit = request.method === 'INFO' && digitOf(request);
    if (digit) this.owner.events.emit({ type: 'digit', digit });
    transaction.respond(request.method === 'PRACK' ? 481 : 200);
  }

  /** A BYE may not overtake our 200, so it waits for the ACK (RFC 3261 §15) unless there is no time to. */
  hangUp(atOnce = false) {
    if (this.state === 'over') return;
    this.timer.stop();
    this.state = 'leaving';
    if (this.unacknowledged && !atOnce) return;
    this.dialog.tell('BYE');
    this.close(null);
  }

  fail(why: string) {
    if (this.state === 'confirmed') {
      this.owner.stack.log.warn({ sipCallId: this.dialog.state.callId }, `A call on the trunk was ended: ${why}`);
      this.owner.events.ended('carrier_failure');
    }
    this.hangUp(true);
  }

  /** Takes the offer in a request and gives our answer, or refuses it and gives null. */
  answerOffer(transaction: ServerTransaction, offer: string): string | null {
    const { negotiation } = this.owner;
    const remote = negotiation.read(offer);
    if (!remote) {
      transaction.respond(488);
      return null;
    }
    this.setPeer(negotiation.takeOffer(remote));
    return negotiation.describe();
  }

  private change(transaction: ServerTransaction) {
    const { request, path } = transaction;
    const isInvite = request.method === 'INVITE';
    const offer = sdpOf(request);
    if (this.state === 'leaving') {
      transaction.respond(481);
      return this.hangUp(true);
    }
    if ((isInvite || offer) && this.offering) return transaction.respond(491);
    if (isInvite ? this.state === 'early' : offer && !this.peer) {
      return transaction.respond(500, { fields: { 'Retry-After': String(randomInt(1, 5)) } });
    }
    const answer = offer ? this.answerOffer(transaction, offer) : undefined;
    if (answer === null) return;
    this.dialog.retarget(request, path.source);
    if (isInvite) {
      // A new INVITE shows that the last 200 arrived, though its ACK did not.
      this.stopAwaitingAck();
      this.offering = !answer;
      return this.accept(transaction, answer ?? this.owner.negotiation.offer());
    }
    if (this.state === 'early') return transaction.respond(200, { sdp: answer });
    transaction.respond(200, { fields: this.timer.accept(request), sdp: answer });
    this.save();
  }

  private refresh() {
    if (this.refreshing || this.unacknowledged) return this.timer.retry(1000);
    const { stack, negotiation } = this.owner;
    const { dialog } = this;
    const method = this.takesUpdate ? 'UPDATE' : 'INVITE';
    const sdp = method === 'INVITE' ? negotiation.describe() : undefined;
    const fields = { Allow: CAPABILITIES.Allow, Supported: 'timer', ...this.timer.refreshFields };
    let repeatAck: Stop | null = null;
    this.refreshing = true;
    this.offering = method === 'INVITE';

    const current = ask(stack, dialog.nextHop(), {
      draft: () => dialog.draft(method, { fields, sdp }),
      sent: () => this.save(),
      failed: (why) => this.fail(`a refresh failed, as ${why}`),
      response: (response, { request }) => {
        if (response.status < 200) return;
        if (repeatAck) return repeatAck();
        stopWaiting();
        if (response.status < 300) dialog.retarget(response, dialog.state.hop);
        if (response.status < 300 && sdp) repeatAck = dialog.acknowledge(request);
        this.refreshing = false;
        if (sdp) this.offering = false;
        if (this.state === 'confirmed') this.refreshed(response);
      },
    });
    // After a provisional response, nothing else would end a re-INVITE that is never answered.
    const stopWaiting = sdp ? stack.timers.after(TRANSACTION_MS, () => current().cancel()) : stopped;
  }

  private refreshed(response: SipResponse) {
    const { status, method } = response;
    if (status < 300) {
      if (method === 'INVITE') this.takeAnswer(response);
      this.timer.confirm(response);
      this.save();
    } else if (status === 408 || status === 481) {
      this.fail(`a refresh was answered with ${status}`);
    } else if (status === 491) {
      // Glare: the side that placed the call waits longer (RFC 3261 §14.1).
      this.timer.retry(this.owner.weCalled ? randomInt(2100, 4000) : randomInt(2000));
    } else if (status === 422 && this.timer.lengthen(response)) {
      this.refresh();
    } else if (method === 'UPDATE') {
      this.takesUpdate = false;
      this.refresh();
    } else {
      this.timer.retry();
    }
  }

  private noteMethods({ headers }: SipMessage) {
    if (headers.first('allow')) this.takesUpdate = headers.has('allow', 'update');
  }

  private stopAwaitingAck() {
    this.unacknowledged?.stop();
    this.unacknowledged = null;
  }

  private save() {
    this.owner.events.save({ stage: 'answered', dialog: { ...this.dialog.state } });
  }

  private close(how: SipEnding | null) {
    this.state = 'over';
    this.timer.stop();
    this.stopAwaitingAck();
    if (how) this.owner.events.ended(how);
    this.owner.finish();
  }
}

// A call to the carrier, from our INVITE until it is answered, refused or cancelled.
import type { SentRequest } from './client-transactions';
import type { Dialling, SipCall, SipEnding, SipEvent } from './contract';
import { Answers, Dialog } from './dialog';
import { endingOf } from './endings';
import { CallEvents } from './events';
import { readCount } from './fields';
import { addressCall } from './identity';
import { CAPABILITIES, newToken, type SipRequest, type SipResponse } from './message';
import { Negotiation, type SrtpPolicy } from './negotiation';
import { askCarrier } from './requests';
import { sdpOf } from './sdp';
import type { ServerTransaction } from './server-transactions';
import { Session } from './session';
import { callKey, type LiveCall, type Stack } from './stack';
import { stopped } from './timers';

/** One of the phones that a proxy rings for our INVITE. */
interface Fork {
  session: Session;
  rseq: number | null;
  /** The SDP with which it last answered the INVITE. */
  answer: string | null;
}

const MAX_FORKS = 16;
const OFFER_REFUSALS = [415, 488, 606];

export class OutgoingCall implements SipCall, LiveCall {
  readonly id = newToken();
  private readonly tag = newToken();
  private readonly events: CallEvents;
  private readonly answers: Answers;
  private readonly forks = new Map<string, Fork>();
  private cseq = 0;
  private rang = false;
  private over = false;
  private winner: Session | null = null;
  private cancel = stopped;

  constructor(
    private readonly stack: Stack,
    private readonly dialling: Dialling,
    listener: (event: SipEvent) => void,
  ) {
    this.events = new CallEvents(stack.log);
    this.events.listener = listener;
    this.answers = new Answers(stack);
    stack.calls.set(callKey(this.id, this.tag), this);
    this.invite(stack.srtp);
  }

  end() {
    this.events.silence();
    if (this.winner) this.winner.hangUp();
    else this.finish();
  }

  drop() {
    this.events.ended('carrier_failure');
    this.winner?.hangUp(true);
    this.finish();
  }

  receive(transaction: ServerTransaction) {
    const session = this.forks.get(transaction.request.fromTag)?.session;
    if (session) session.receive(transaction);
    else transaction.respond(481);
  }

  receiveAck(ack: SipRequest) {
    this.forks.get(ack.fromTag)?.session.receiveAck(ack);
  }

  private invite(srtp: SrtpPolicy) {
    const { stack, events, id: callId } = this;
    const addressing = addressCall(this.dialling, stack.carrier, stack.numberFormat);
    if (!addressing) return this.refused('invalid_number', null);
    const negotiation = new Negotiation(stack.wire.ownAddress, srtp);
    negotiation.port = this.dialling.rtpPort;

    this.cancel = askCarrier(stack, {
      draft: () => {
        this.forks.clear();
        return {
          method: 'INVITE',
          uri: `${addressing.uri}${stack.wire.transportParam}`,
          callId,
          from: `${addressing.from};tag=${this.tag}`,
          to: addressing.to,
          cseq: ++this.cseq,
          routes: [],
          fields: { ...CAPABILITIES, ...addressing.fields },
          sdp: negotiation.offer(),
        };
      },
      // Neither the credentials nor the SRTP keys are saved.
      sent: ({ draft: { fields, sdp, ...draft }, ...sent }) =>
        events.save({ stage: 'calling', sent: { ...sent, draft } }),
      late: (response, { request }) => this.answers.take(response, request, false),
      silent: (hop) => stack.wire.transport.disconnect(hop),
      failed: (why) => {
        if (!this.over) stack.log.warn({ sipCallId: callId }, `A call could not reach the carrier: ${why}`);
        this.refused('carrier_failure', null);
      },
      response: (response, { request }) => {
        const { status } = response;
        if (status < 200) return this.progress(response, request, negotiation);
        if (status < 300) return this.answered(response, request, negotiation);
        if (this.over) return;
        if (srtp === 'preferred' && OFFER_REFUSALS.includes(status) && !this.rang) {
          stack.log.warn('The carrier refused SRTP, so this call is unencrypted. SIP_SRTP=true forbids that');
          return this.invite('when_offered');
        }
        if (status === 401 || status === 407)
          stack.log.warn('The carrier wants other credentials than SIP_TRUNK_URI has');
        this.refused(endingOf(response, this.rang), status);
      },
    });
  }

  private addFork(tag: string, dialog: Dialog, negotiation: Negotiation): Fork {
    const { stack, events } = this;
    const session = new Session({ stack, events, negotiation, weCalled: true, finish: () => this.finish() }, dialog);
    session.offering = true;
    const fork = { session, rseq: null, answer: null };
    this.forks.set(tag, fork);
    return fork;
  }

  /** A 200 often repeats the SDP of a 183, which an UPDATE may have replaced since. */
  private takeAnswer(fork: Fork, response: SipResponse): boolean {
    const { session } = fork;
    const sdp = sdpOf(response);
    if (sdp !== null && sdp !== fork.answer) {
      fork.answer = sdp;
      return session.takeAnswer(response);
    }
    if (session.peer) session.setPeer(session.peer);
    return session.peer !== null;
  }

  private progress(response: SipResponse, sent: SentRequest, negotiation: Negotiation) {
    const { status, toTag, headers } = response;
    if (status === 100 || this.over) return;
    const known = this.forks.get(toTag);
    if (!known && this.forks.size >= MAX_FORKS) return;
    const fork = known ?? this.addFork(toTag, Dialog.placed(this.stack, sent, response), negotiation);
    const rseq = headers.has('require', '100rel') ? readCount(headers.first('rseq')) : null;
    if (rseq !== null) {
      // A repeat, or one out of order, is not acted on (RFC 3262 §4).
      if (fork.rseq !== null && rseq !== fork.rseq + 1) return;
      fork.rseq = rseq;
      fork.session.dialog.retarget(response, sent.hop);
      fork.session.dialog.tell('PRACK', { fields: { RAck: `${rseq} ${response.cseq} INVITE` } });
    }
    const earlyMedia = this.takeAnswer(fork, response);
    if (!earlyMedia && status !== 180 && status !== 183) return;
    this.rang = true;
    this.events.emit({ type: 'progress', earlyMedia });
  }

  private answered(response: SipResponse, sent: SentRequest, negotiation: Negotiation) {
    const early = this.forks.get(response.toTag);
    const dialog = this.answers.take(response, sent, !this.over && !this.winner, early?.session.dialog.state.cseq);
    if (!dialog) return;
    const fork = early ?? this.addFork(response.toTag, dialog, negotiation);
    for (const tag of this.forks.keys()) if (tag !== response.toTag) this.forks.delete(tag);
    this.winner = fork.session;
    this.winner.confirm(dialog, response);
    if (this.takeAnswer(fork, response)) this.events.emit({ type: 'answered' });
    else this.winner.fail('its 200 had no answer that we can use');
  }

  private refused(how: SipEnding, status: number | null) {
    this.events.ended(how, status);
    this.finish();
  }

  /** Cancelling does nothing to an INVITE that has had its final response. */
  private finish() {
    this.over = true;
    this.cancel();
    this.stack.calls.delete(callKey(this.id, this.tag));
  }
}

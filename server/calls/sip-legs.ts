// One call's legs on the trunk. Every leg that we place passes the dialling gate here.
import type { Dialling, IncomingSipCall, SavedDialog, SipCall, SipEvent } from '../carrier/sip/contract';
import type { Room } from '../media/contract';
import type { Permit } from './contract';
import type { FlowEvent } from './flow/events';
import type { CallServices } from './services';

interface SipLeg {
  call?: SipCall;
  arriving?: { call: IncomingSipCall; rtpPort: number };
  permit?: Permit;
  dialog?: SavedDialog;
}

export interface SipLegsOwner {
  workspaceId: string;
  room: Room;
  dispatch(event: FlowEvent): void;
  dialogsChanged(): void;
  failed(error: unknown): void;
}

export class SipLegs {
  private readonly legs = new Map<string, SipLeg>();
  /** The Call-ID of the leg to the outside party. */
  providerCallId = '';

  constructor(
    private readonly services: CallServices,
    private readonly owner: SipLegsOwner,
  ) {}

  get dialogs(): SavedDialog[] {
    return [...this.legs.values()].flatMap(({ dialog }) => (dialog ? [dialog] : []));
  }

  /** Takes in a call from the trunk, and binds its audio port so that an answer need wait for nothing. */
  async receive(legId: string, call: IncomingSipCall): Promise<void> {
    const leg: SipLeg = { call };
    this.legs.set(legId, leg);
    this.providerCallId = call.id;
    call.listen((event) => this.hear(legId, leg, event));
    leg.arriving = { call, rtpPort: await this.owner.room.openRtpLeg(legId) };
  }

  ringBack(legId: string): void {
    this.legs.get(legId)?.arriving?.call.ring();
  }

  answer(legId: string): void {
    const arriving = this.legs.get(legId)?.arriving;
    arriving?.call.answer(arriving.rtpPort);
  }

  /** No leg of an emergency call is judged, paced or cut, the member's own phone included. */
  async dial(
    legId: string,
    dialling: Omit<Dialling, 'rtpPort'>,
    { outside, emergency }: { outside: boolean; emergency: boolean },
  ): Promise<void> {
    const { gate, trunk } = this.services;
    const { room, workspaceId } = this.owner;
    const leg: SipLeg = {};
    const wanted = () => this.legs.get(legId) === leg;
    this.legs.set(legId, leg);
    try {
      if (!emergency) {
        const verdict = await gate.admit(workspaceId, dialling.to);
        if ('code' in verdict) return this.owner.dispatch({ type: 'leg_refused', legId, refusal: verdict });
        if (!wanted()) return verdict.release();
        leg.permit = verdict;
        await gate.pace();
      }
      if (!wanted()) return;
      const rtpPort = await room.openRtpLeg(legId);
      if (!wanted()) return;
      leg.call = trunk.dial({ ...dialling, rtpPort }, (event) => this.hear(legId, leg, event));
      if (outside) this.providerCallId = leg.call.id;
    } catch (error) {
      if (!wanted()) return;
      this.owner.failed(error);
      this.owner.dispatch({ type: 'leg_ended', legId, how: 'carrier_failure' });
    }
  }

  hangUp(legId: string): void {
    const leg = this.legs.get(legId);
    if (!leg) return;
    this.legs.delete(legId);
    leg.call?.end();
    leg.permit?.release();
    this.owner.room.closeLeg(legId);
    if (leg.dialog) this.owner.dialogsChanged();
  }

  hangUpAll(): void {
    for (const legId of this.legs.keys()) this.hangUp(legId);
  }

  private hear(legId: string, leg: SipLeg, event: SipEvent): void {
    const { dispatch, room } = this.owner;
    switch (event.type) {
      case 'progress':
        return dispatch({ type: 'leg_progress', legId, earlyMedia: event.earlyMedia });
      case 'answered':
        leg.permit?.answered(() => dispatch({ type: 'cap_near', legId }));
        return dispatch({ type: 'leg_answered', legId });
      case 'peer':
        room.setPeer(legId, event.peer);
        return dispatch({ type: 'leg_paused', legId, paused: !event.peer.peerSends });
      case 'digit':
        return dispatch({ type: 'digit', legId, digit: event.digit });
      case 'saved':
        leg.dialog = event.dialog;
        return this.owner.dialogsChanged();
      case 'ended':
        return dispatch({ type: 'leg_ended', legId, how: event.how });
    }
  }
}

// What can happen to a call, and what the flow asks to be done about it.
import type { CallAction } from '@/shared/api/calls';
import type { CallStep, ChosenStatus } from '@/shared/model';
import type { SipEnding } from '../../carrier/sip/contract';
import type { MediaEvent } from '../../media/contract';
import type { NewVoicemail, Refusal } from '../contract';

export interface MemberAction {
  type: 'action';
  memberId: string;
  deviceId: string;
  /** The app that the action speaks for. */
  clientId: string;
  action: CallAction;
}

export type PinResult =
  { right: true; lastMissed: string | null; messages: NewVoicemail[] } | { right: false; locked: boolean };

export type FlowEvent =
  /** Time passed, or the world changed. */
  | { type: 'tick' }
  | MemberAction
  | MediaEvent
  | { type: 'claimed'; huntId: number; granted: string[]; refused: string[] }
  | { type: 'freed'; memberId: string }
  | { type: 'leg_progress'; legId: string; earlyMedia: boolean }
  | { type: 'leg_answered'; legId: string }
  | { type: 'leg_paused'; legId: string; paused: boolean }
  | { type: 'leg_ended'; legId: string; how: SipEnding }
  | { type: 'leg_refused'; legId: string; refusal: Refusal }
  | { type: 'cap_near'; legId: string }
  | { type: 'pin_checked'; result: PinResult }
  | { type: 'number_vetted'; remote: string | null }
  | { type: 'server_stopping' };

export type Effect =
  | { type: 'dial'; legId: string; to: string; forwardedTo: string | null }
  | { type: 'ring_back'; legId: string }
  | { type: 'answer'; legId: string }
  | { type: 'hang_up'; legId: string }
  | { type: 'send_digits'; legId: string; digits: string }
  /** Reserve these members for this call: all that are free, or only the first. Answered by `claimed`. */
  | { type: 'claim'; huntId: number; memberIds: string[]; firstOnly: boolean }
  | { type: 'step'; step: CallStep }
  /** The member's action can't be done. */
  | { type: 'refuse'; code: string; message: string }
  | { type: 'check_pin'; memberId: string; pin: string }
  /** Read these digits as a number that the member may call now. Answered by `number_vetted`. */
  | { type: 'vet_number'; memberId: string; digits: string }
  | { type: 'set_status'; memberId: string; status: ChosenStatus }
  | { type: 'mark_heard'; memberId: string; callId: string }
  | { type: 'phone_verified'; memberId: string; e164: string }
  | { type: 'greeting_recorded' }
  | { type: 'discard_audio'; kind: 'voicemail' | 'greeting' };

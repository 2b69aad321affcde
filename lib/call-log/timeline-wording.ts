// Tells a call's timeline in plain words: who was rung, where, and how each attempt ended.
import type { CallDetail, CallEnding, CallStep, LegEnding, LegKind, RingReason } from '@/shared/model';

export interface TimelineLine {
  at: string;
  text: string;
  tone: 'success' | 'warning' | 'danger' | 'muted';
}

type Telling = [text: string, tone?: TimelineLine['tone']];

const deviceOf = (name: string, leg: LegKind) => `${name}’s ${leg === 'app' ? 'app' : 'own phone'}`;

const RING_PURPOSES: Record<RingReason, string> = {
  incoming: '',
  colleague: '',
  test: '',
  transfer: ' for the transfer',
  consult: ' to consult',
  return: ' because nobody took the transfer',
  rescue: ' to rescue the call',
  move: ' to move the call',
  dial: ' to place the call',
};

const SKIP_REASONS = { away: 'was away', offline: 'was offline', busy: 'was on another call' };

const CALL_ENDINGS: Record<CallEnding, Telling> = {
  hung_up: ['Your team hung up'],
  remote_hung_up: ['The other party hung up'],
  cancelled: ['The caller gave up before it was answered', 'warning'],
  no_answer: ['Nobody answered', 'danger'],
  busy: ['The line was busy', 'warning'],
  declined: ['The call was declined', 'warning'],
  after_hours: ['It came outside business hours', 'warning'],
  nobody_available: ['Nobody was available', 'danger'],
  invalid_number: ['The number is not in service', 'danger'],
  carrier_failure: ['The carrier failed', 'danger'],
  blocked: ['The dialling rules refused the call', 'danger'],
  cap_reached: ['A calling limit was reached', 'danger'],
  connection_lost: ['The connection was lost for good', 'danger'],
  server_stopped: ['The phone system stopped', 'danger'],
};

function tellLegEnding(name: string, device: string, how: LegEnding): Telling {
  const tellings: Record<LegEnding, Telling> = {
    answered_elsewhere: [`${device} stopped ringing: answered elsewhere`],
    declined: [`${name} declined`, 'warning'],
    no_answer: [`${device} rang with no answer`, 'warning'],
    busy: [`${device} was busy`, 'warning'],
    unreachable: [`${device} could not be reached`, 'danger'],
    no_key: [`${device} picked up but nobody pressed 1, so it may have been voicemail`, 'warning'],
    no_audio: [`${name} accepted, but no audio came through`, 'danger'],
    blocked: [`The dialling rules kept ${device} from being rung`, 'danger'],
    cancelled: [`${device} stopped ringing`],
    hung_up: [`${name} left the call`],
    transferred: [`${name} handed the call over`],
    moved: [`The call moved on from ${device}`],
    connection_lost: [`${device} did not come back`, 'danger'],
  };
  return tellings[how];
}

function tell(step: CallStep, call: CallDetail, nameOf: (memberId: string) => string): Telling {
  const name = 'memberId' in step ? nameOf(step.memberId) : '';
  switch (step.type) {
    case 'started':
      return [call.direction === 'inbound' ? 'The call came in' : 'The call was placed'];
    case 'connected':
      return ['Both sides were connected', 'success'];
    case 'voicemail':
      return ['Sent to voicemail', 'warning'];
    case 'recording':
      return ['Recording was announced and began'];
    case 'recording_failed':
      return ['Recording stopped with an error', 'danger'];
    case 'cap_warning':
      return ['The time limit was announced', 'warning'];
    case 'skipped':
      return [`${name} ${SKIP_REASONS[step.why]}, and was not rung`, 'warning'];
    case 'rung':
      return [`Rang ${deviceOf(name, step.leg)}${RING_PURPOSES[step.reason]}`];
    case 'acknowledged':
      return [`${deviceOf(name, 'app')} confirmed that it was ringing`];
    case 'picked_up':
      return [`${deviceOf(name, 'phone')} was picked up`];
    case 'held':
      return [`${name} put the call on hold`];
    case 'resumed':
      return [`${name} resumed the call`];
    case 'lost':
      return [`${deviceOf(name, 'app')} lost its connection`, 'warning'];
    case 'restored':
      return [`${name} was reconnected`, 'success'];
    case 'answered':
      return [`${name} took the call ${step.leg === 'app' ? 'in the app' : 'on their own phone'}`, 'success'];
    case 'leg_ended':
      return tellLegEnding(name, deviceOf(name, step.leg), step.how);
    case 'transfer':
      return [`${name} ${step.consult ? 'asked to consult' : 'transferred the call to'} ${nameOf(step.toMemberId)}`];
    case 'ended':
      return CALL_ENDINGS[step.how];
  }
}

export function tellTimeline(call: CallDetail, nameOf: (memberId: string) => string): TimelineLine[] {
  return call.timeline.map((step) => {
    const [text, tone = 'muted'] = tell(step, call, nameOf);
    return { at: step.at, text, tone };
  });
}

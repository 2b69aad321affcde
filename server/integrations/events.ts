// The events that integrations are sent.
import type { Call, IntegrationEvent, Message } from '@/shared/model';

export interface OutsideEvent {
  type: IntegrationEvent;
  timestamp: string;
  /** One line for people, for a CRM note's title. */
  summary: string;
  data: Call | Message;
}

type Happening = Omit<OutsideEvent, 'timestamp'>;

const CALL_WORDS = { completed: 'Call', missed: 'Missed call', voicemail: 'Voicemail', failed: 'Failed call' };
const MESSAGE_WORDS = {
  received: 'Text from',
  sent: 'Text sent to',
  delivered: 'Text delivered to',
  failed: 'Failed text to',
};

/** Null while the call is live, and for a call between colleagues. */
export function callEvent(call: Call): Happening | null {
  const { state, numberId, direction, contactName, remote } = call;
  if (state === 'ringing' || state === 'in_progress' || !numberId) return null;
  const party = contactName ?? remote ?? 'a withheld number';
  return {
    type: `call.${state}`,
    summary: `${CALL_WORDS[state]} ${direction === 'inbound' ? 'from' : 'to'} ${party}`,
    data: call,
  };
}

export function messageEvent(message: Message): Happening | null {
  const { state, remote } = message;
  return state === 'queued'
    ? null
    : { type: `message.${state}`, summary: `${MESSAGE_WORDS[state]} ${remote}`, data: message };
}

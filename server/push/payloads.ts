// The words and paths of each push.
import { randomUUID } from 'node:crypto';
import type { LiveCall } from '@/shared/live-call';
import type { Call, Message, PhoneNumber } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import { callTag, type PushNotice, threadPath, threadTag } from '@/shared/push';
import type { Push } from './contract';

/** Each service takes about 4 KB, and a character may take six bytes in JSON. */
function clip(text: string, length: number): string {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}
const name = (text: string) => clip(text, 60);

type Line = Pick<PhoneNumber, 'e164' | 'label'>;
const lineName = (line: Line) => name(line.label) || showNumber(line.e164);

export function ringPush(live: LiveCall, expiresAt: string, now: Date): Push {
  const { id, kind, contact, colleague, remote, number, ring } = live;
  const title = kind === 'test' ? 'Test call' : name(contact?.name ?? colleague?.name ?? showNumber(remote));
  const handedOver = ring?.from && ring.reason !== 'colleague' ? [`from ${name(ring.from.name)}`] : [];
  const context = [...(number ? [lineName(number)] : []), ...handedOver];
  return {
    kind: 'ring',
    web: {
      type: 'ring',
      callId: id,
      title,
      body: ['Incoming call', ...context].join(' · '),
      path: '/app/calls',
      tag: callTag(id),
      expiresAt,
    },
    native: {
      eventId: randomUUID(),
      serverCallId: id,
      hasVideo: false,
      startedAt: now.toISOString(),
      caller: {
        id: remote ?? colleague?.id ?? id,
        // The system's call screen has this one line.
        displayName: [title, ...context].join(' · '),
      },
      metadata: { expiresAt },
    },
  };
}

export function callNotice(call: Call, colleagueName: string | undefined, line: Line | undefined): PushNotice {
  const caller = name(call.contactName ?? colleagueName ?? showNumber(call.remote));
  const voicemail = call.state === 'voicemail';
  return {
    type: voicemail ? 'voicemail' : 'missed_call',
    title: voicemail ? 'New voicemail' : 'Missed call',
    body: line ? `${caller} · ${lineName(line)}` : caller,
    path: `/app/calls/${call.id}`,
    tag: callTag(call.id),
  };
}

export const messageNotice = ({ numberId, remote, body }: Message, contactName: string | undefined): PushNotice => ({
  type: 'message',
  title: name(contactName ?? showNumber(remote)),
  body: clip(body, 200),
  path: threadPath(numberId, remote),
  tag: threadTag(numberId, remote),
});

// Merges the server's texts with this device's queue, and words what the screens show of them.
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { Message, MessageState, PhoneNumber, Thread } from '@/shared/model';
import { isE164 } from '@/shared/phone';
import { MAX_CHARACTERS, splitText, textProblem, tidyText } from '@/shared/sms';
import type { Outgoing, ThreadKey } from './outbox';

export type Bubble = Pick<Message, 'id' | 'direction' | 'body' | 'state' | 'error' | 'memberId' | 'createdAt'> & {
  /** Set while the text is only on this device. */
  local?: Outgoing;
};

export type ThreadLine = Omit<Thread, 'last'> & { last: Bubble };

export const threadName = ({ numberId, remote }: ThreadKey) => `${numberId} ${remote}`;

export const STATE_LABELS: Record<MessageState, string> = {
  queued: 'Queued',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Failed',
  received: 'Received',
};

const bubbleOf = (local: Outgoing): Bubble => ({
  ...local,
  id: local.key,
  direction: 'out',
  state: local.error ? 'failed' : 'queued',
  error: local.error ?? null,
  local,
});

/** `listed` runs newest first. */
const isUnlisted = (text: Outgoing, listed: Message[]) =>
  !listed.some(({ key }) => key === text.key) && !(text.taken && text.createdAt <= (listed[0]?.createdAt ?? ''));

/** Oldest first. */
export function bubblesOf(thread: ThreadKey, listed: Message[], outbox: Outgoing[]): Bubble[] {
  const waiting = outbox.filter((text) => threadName(text) === threadName(thread) && isUnlisted(text, listed));
  return [...[...listed].reverse(), ...waiting.map(bubbleOf)];
}

/** A conversation with a text waiting comes first, even if the server has never heard of it. */
export function threadLines(threads: Thread[], outbox: Outgoing[]): ThreadLine[] {
  const listed = new Map(threads.map((thread) => [threadName(thread), thread]));
  const lines = new Map<string, ThreadLine>();
  for (const text of [...outbox].reverse()) {
    const known = listed.get(threadName(text));
    if (lines.has(threadName(text)) || !isUnlisted(text, known ? [known.last] : [])) continue;
    const fresh = {
      numberId: text.numberId,
      remote: text.remote,
      contactId: null,
      contactName: null,
      unread: 0,
      optedOut: false,
    };
    lines.set(threadName(text), { ...(known ?? fresh), last: bubbleOf(text) });
  }
  for (const [name, thread] of listed) if (!lines.has(name)) lines.set(name, thread);
  return [...lines.values()];
}

export function whenOf(at: string): string {
  if (isToday(at)) return format(at, 'HH:mm');
  return isYesterday(at) ? 'Yesterday' : format(at, isThisYear(at) ? 'd MMM' : 'd MMM yyyy');
}

export const canText = ({ sms, state }: PhoneNumber): boolean => sms && state === 'active';

/** Why there is no composer, or null. `line` is undefined for a number that was released or taken away. */
export function whyClosed(remote: string, line: PhoneNumber | undefined, optedOut: boolean | undefined): string | null {
  if (!line) return 'You no longer have this business number, so you can’t reply from it.';
  if (!canText(line)) return 'This business number can’t send texts.';
  if (!isE164(remote)) return 'This sender can’t be replied to.';
  return optedOut ? 'They texted STOP. You can write again once they text START.' : null;
}

/** What the composer says of a draft, and the text that it would send. */
export function measureDraft(draft: string): { body: string; counter: string; problem: string | null } {
  const body = tidyText(draft);
  const { segments, left, alphabet } = splitText(body.slice(0, MAX_CHARACTERS));
  const count = `${segments.length} ${segments.length === 1 ? 'segment' : 'segments'}`;
  const counter = [...(alphabet === 'unicode' ? ['Unicode'] : []), `${left} left`, count].join(' · ');
  return { body, counter: body && counter, problem: body ? textProblem(body) : null };
}

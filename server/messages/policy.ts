// What every outbound text must pass: the dialling gate, the person's consent and the rate limits.
import { ApiError } from '../http/api-error';
import type { MessageContext } from './context';
import { hasOptedOut } from './store';

export interface Envelope {
  workspaceId: string;
  numberId: string;
  remote: string;
}

/** Gives the business number to send from, or the refusal. Asked again just before sending, as a text may have waited. */
export async function clearance(
  { db, gate, directory }: MessageContext,
  envelope: Envelope,
): Promise<string | ApiError> {
  const { workspaceId, numberId, remote } = envelope;
  const blocked = gate.checkDestination(workspaceId, remote);
  if (blocked) return new ApiError(403, blocked.code, blocked.message);
  const number = directory.office(workspaceId)?.numbers.get(numberId);
  if (number?.state !== 'active') return new ApiError(409, 'number_inactive', 'That business number is not active.');
  if (!number.sms) return new ApiError(409, 'sms_unsupported', "That business number can't send texts.");
  if (await hasOptedOut(db, workspaceId, remote)) {
    return new ApiError(409, 'opted_out', 'They texted STOP. You can write again once they text START.');
  }
  return number.e164;
}

/** Counts segments against the workspace's limits. A refused text uses none of them up. */
export async function spend({ cluster, settings }: MessageContext, workspaceId: string, segments: number) {
  const limits = [
    { span: 'minute', ms: 60_000, most: settings.SMS_SEGMENTS_PER_MINUTE, code: 'rate_limited' },
    { span: 'day', ms: 86_400_000, most: settings.SMS_SEGMENTS_PER_DAY, code: 'cap_reached' },
  ];
  const add = (amount: number) =>
    Promise.all(limits.map(({ span, ms }) => cluster.ledger.add(`sms:${span}:${workspaceId}`, amount, ms)));
  const totals = await add(segments);
  const passed = limits.findLast(({ most }, index) => (totals[index] ?? 0) > most);
  if (!passed) return null;
  await add(-segments);
  return new ApiError(
    429,
    passed.code,
    `This workspace may send ${passed.most} SMS segments a ${passed.span}. Try again later.`,
  );
}

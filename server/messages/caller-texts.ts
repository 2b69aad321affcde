// The text to a member's own phone that names the caller, since a forwarded call shows only the business number.
import { showNumber } from '@/shared/phone';
import { splitText } from '@/shared/sms';
import { whoMissed } from '../call-log/missed';
import type { CallAlerts, CallLog } from '../calls/contract';
import type { SmppLink } from '../carrier/smpp/link';
import type { MessageContext } from './context';
import { clearance, spend } from './policy';

const NAME_LENGTH = 40;
const CALL_REMEMBERED_MS = 3_600_000;

interface Occasion {
  opening: string;
  callId: string;
  workspaceId: string;
  numberId: string;
  remote: string | null;
  contactName: string | null | undefined;
}

const short = (name: string) => [...name].slice(0, NAME_LENGTH).join('');

export function startCallerTexts(context: MessageContext, link: SmppLink | null, callLog: CallLog): CallAlerts {
  const { directory, cluster, log } = context;

  async function send(memberId: string, { opening, callId, workspaceId, numberId, remote, contactName }: Occasion) {
    const office = directory.office(workspaceId);
    const member = office?.members.get(memberId);
    const dialled = office?.numbers.get(numberId);
    const to = member?.forwardPhone;
    if (!link || !office || !dialled || !to || !member.notifications.callerText || to === remote) return;
    const line = [dialled, ...office.numbers.values()].find(({ sms, state }) => sms && state === 'active');
    // One text for each call, even if it is forwarded twice and then missed.
    if (!line || (await cluster.ledger.add(`caller-text:${callId}:${memberId}`, 1, CALL_REMEMBERED_MS)) > 1) return;

    const caller = remote === null ? 'a withheld number' : contactName ? `${short(contactName)}, ${remote},` : remote;
    const body = `${opening} from ${caller} to ${short(dialled.label) || showNumber(dialled.e164)}.`;
    const from = await clearance(context, { workspaceId, numberId: line.id, remote: to });
    if (typeof from !== 'string') throw from;
    const overLimit = await spend(context, workspaceId, splitText(body).segments.length);
    if (overLimit) throw overLimit;
    const result = await link.submit({ from, to, body }, { receipts: false });
    if (result.outcome !== 'accepted') log.warn({ callId, ...result }, 'The carrier did not take a caller text');
  }

  const tell = (memberId: string, occasion: Occasion) =>
    void send(memberId, occasion).catch((error: unknown) =>
      log.warn({ err: error, memberId }, 'A caller text was not sent'),
    );

  callLog.onStateChange(({ id, workspaceId, numberId, remote, contactName, state }, _before, facts) => {
    if (!numberId || (state !== 'missed' && state !== 'voicemail')) return;
    const occasion = { opening: 'Missed call', callId: id, workspaceId, numberId, remote, contactName };
    for (const memberId of whoMissed(directory, facts)) tell(memberId, occasion);
  });

  return {
    forwarded: ({ id: numberId, workspaceId }, memberId, { id, remote, contact }) =>
      tell(memberId, { opening: 'Call', callId: id, workspaceId, numberId, remote, contactName: contact?.name }),
  };
}

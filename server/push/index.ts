// Push: wakes closed apps for calls, and tells members of missed calls, voicemail and texts.
import type { pushEndpoints } from '@/shared/api/push';
import type { Message } from '@/shared/model';
import type { PushNotice } from '@/shared/push';
import { whoMissed } from '../call-log/missed';
import type { CallLog, Waker } from '../calls/contract';
import { matchContact } from '../contacts/match';
import { invalidField } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import type { Reach } from '../http/outgoing';
import { isPlainlyPrivate } from '../http/private-hosts';
import type { MessageFeed } from '../messages';
import type { Colleague, Platform } from '../platform';
import { storeAddress } from './addresses';
import { startDelivery } from './delivery';
import { callNotice, messageNotice, ringPush } from './payloads';
import { canWake, configuredServices } from './services';
import { areUsableKeys } from './web-push';

const NOTICE_LIFE_MS = 86_400_000;
const RING_OVER_LIFE_MS = 60_000;

interface Extras {
  callLog: CallLog;
  messages: MessageFeed;
  reach?: Reach;
}

export function startPush(platform: Platform, { callLog, messages, reach = { allowPrivate: false } }: Extras) {
  const { settings, clock, db, directory, events, log } = platform;
  const delivery = startDelivery(platform, reach);

  const membersOf = (workspaceId: string, memberIds: string[]): Colleague[] =>
    memberIds.flatMap((id) => directory.office(workspaceId)?.members.get(id) ?? []);
  const notify = (member: Colleague, notice: PushNotice) =>
    delivery.push(member, { kind: 'notice', notice }, clock.now() + NOTICE_LIFE_MS);

  const waker: Waker = {
    ring(workspaceId, memberId, live) {
      if (!live.ring) return;
      const { expiresAt } = live.ring;
      const push = ringPush(live, expiresAt, new Date(clock.now()));
      for (const member of membersOf(workspaceId, [memberId])) delivery.push(member, push, Date.parse(expiresAt));
    },
    stop(workspaceId, memberId, live) {
      for (const member of membersOf(workspaceId, [memberId])) {
        delivery.push(
          member,
          { kind: 'ring_over', data: { type: 'ring_over', callId: live.id } },
          clock.now() + RING_OVER_LIFE_MS,
        );
      }
    },
  };

  callLog.onStateChange((call, before, facts) => {
    if (call.state !== 'missed' && call.state !== 'voicemail') return;
    const office = directory.office(call.workspaceId);
    const colleague = call.colleagueId ? office?.members.get(call.memberId ?? '') : undefined;
    const noticeOf = (state: 'missed' | 'voicemail') =>
      callNotice({ ...call, state }, colleague?.name, office?.numbers.get(call.numberId ?? ''));
    for (const member of membersOf(call.workspaceId, whoMissed(directory, facts))) {
      const { voicemail, missedCalls } = member.notifications;
      if (call.state === 'voicemail' && voicemail) notify(member, noticeOf('voicemail'));
      else if (before !== 'missed' && missedCalls) notify(member, noticeOf('missed'));
    }
  });

  async function tellOf(message: Message): Promise<void> {
    const { workspaceId, numberId, contactId, remote } = message;
    const notice = messageNotice(message, contactId ? (await matchContact(db, workspaceId, remote))?.name : undefined);
    const assignees = directory.office(workspaceId)?.numbers.get(numberId)?.assignees ?? [];
    const told = membersOf(workspaceId, assignees).filter(({ notifications }) => notifications.messages);
    events.emit(
      workspaceId,
      { to: 'members', memberIds: told.map(({ id }) => id) },
      { type: 'message.notice', message, notice },
    );
    for (const member of told) notify(member, notice);
  }
  messages.onMessage((message) => {
    if (message.state === 'received')
      tellOf(message).catch((error: unknown) => log.warn({ err: error }, 'Nobody was told of a text'));
  });

  function statusOf(deviceId: string) {
    const address = directory.pushAddress(deviceId);
    const configured = configuredServices(settings);
    const otherwise = address && !configured[address.service] ? 'unconfigured' : 'unregistered';
    return {
      configured,
      vapidPublicKey: delivery.vapidPublicKey,
      device: canWake(settings, address) ? 'ready' : otherwise,
    } as const;
  }

  const handlers: Handlers<typeof pushEndpoints> = {
    'GET /push': ({ actor }) => statusOf(actor.deviceId),
    async 'PUT /push/address'({ actor, body }) {
      if (body.service === 'web') {
        if (!areUsableKeys(body.keys)) throw invalidField('keys', "Those are not a browser's push keys.");
        if (!reach.allowPrivate && isPlainlyPrivate(new URL(body.endpoint))) {
          throw invalidField('endpoint', 'A push endpoint must be a public address.');
        }
      }
      await storeAddress(platform, actor.deviceId, body);
      return statusOf(actor.deviceId);
    },
    'DELETE /push/address': ({ actor }) => storeAddress(platform, actor.deviceId, null),
  };

  return { handlers, waker, counts: delivery.counts, close: async () => delivery.close() };
}

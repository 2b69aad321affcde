// A call arrives on the trunk.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isOpen } from '@/shared/hours';
import type { PhoneNumber } from '@/shared/model';
import type { IncomingSipCall } from '../carrier/sip/contract';
import { audioFile } from './audio-files';
import { setupOf } from './flow/begin';
import type { RunningCall } from './running-call';
import type { CallServices } from './services';
import type { Switchboard } from './switchboard';

/** The ring waits this long for the caller's name; a slower answer follows it. */
const NAME_WAIT_MS = 10;
const ROTATION_MS = 30 * 24 * 3_600_000;

export async function receiveCall(
  services: CallServices,
  switchboard: Switchboard,
  sip: IncomingSipCall,
): Promise<void> {
  const { directory, log } = services;
  const number = directory.activeNumber(sip.to);
  if (!number?.voice) return sip.refuse(404);
  // Our own forwarded leg, sent back by a phone that is diverted to the business number.
  if (sip.from === number.e164) return sip.refuse(482);

  let call: RunningCall | undefined;
  try {
    const subject = { id: randomUUID(), workspaceId: number.workspaceId, number, caller: sip.from };
    call = switchboard.add(subject, switchboard.openRoom());
    await route(services, call, number, sip);
  } catch (error) {
    log.warn({ err: error, number: number.e164 }, 'An inbound call was refused');
    sip.refuse(503);
    call?.abort();
  }
}

async function route(
  { directory, cluster, clock, settings }: CallServices,
  call: RunningCall,
  number: PhoneNumber,
  sip: IncomingSipCall,
): Promise<void> {
  const common = { id: call.subject.id, kind: 'outside', line: number.e164, record: number.recording } as const;
  const members = directory.office(number.workspaceId)?.members;
  const visitor = number.assignees
    .map((memberId) => members?.get(memberId))
    .find((member) => member?.pin === 'set' && sip.from !== null && member.forwardPhone === sip.from);
  if (visitor) {
    await call.receive(sip);
    return call.start(setupOf({ ...common, direction: 'outbound' }), { type: 'phone_menu', memberId: visitor.id });
  }
  const [turn] = await Promise.all([
    number.ringStrategy === 'round_robin' ? cluster.ledger.add(`rotation:${number.id}`, 1, ROTATION_MS) : 1,
    call.receive(sip),
    Promise.race([call.nameRemote(sip.from), sleep(NAME_WAIT_MS)]),
  ]);
  const greetingFile = number.greetingId && audioFile(settings.RECORDINGS_DIR, 'greeting', number.greetingId);
  call.start(
    setupOf({
      ...common,
      direction: 'inbound',
      remote: sip.from,
      strategy: number.ringStrategy,
      rotation: turn - 1,
      greetingFile,
    }),
    {
      type: 'inbound',
      open: isOpen(number.hours, clock.now()),
    },
  );
}

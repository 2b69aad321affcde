// The endpoints that verify, test and forget a member's own phone.
import { randomInt, randomUUID } from 'node:crypto';
import type { ownPhoneEndpoints } from '@/shared/api/own-phone';
import type { ReachCheck } from '@/shared/live-call';
import { readNumber } from '@/shared/phone';
import { hashSecret } from '../accounts/secrets';
import { ApiError, invalidField, notFound } from '../http/api-error';
import type { Actor, Handlers } from '../http/handlers';
import { type Opening, setupOf } from './flow/begin';
import { changeMember } from './member-phone';
import { anyLineOf, refusalError } from './routes';
import type { CallServices } from './services';
import type { Switchboard } from './switchboard';
import { ownPhoneOf } from './world';

const HOUR_MS = 3_600_000;
/** Calls an hour. Each costs money, and could be used to pester a stranger. */
const CHECKS_PER_HOUR = { verifyMember: 5, verifyPhone: 10, test: 20 };

type CheckOpening = Extract<Opening, { type: 'verify' | 'ring_test' }>;

export function ownPhoneHandlers(services: CallServices, switchboard: Switchboard): Handlers<typeof ownPhoneEndpoints> {
  const { cluster, directory, gate, presence } = services;

  async function limit(kind: keyof typeof CHECKS_PER_HOUR, subject: string): Promise<void> {
    if ((await cluster.ledger.add(`check:${kind}:${subject}`, 1, HOUR_MS)) <= CHECKS_PER_HOUR[kind]) return;
    throw new ApiError(429, 'too_many_attempts', 'There have been too many of these calls. Try again in an hour.');
  }

  function startCheck({ office, member }: Actor, opening: CheckOpening): ReachCheck {
    const id = randomUUID();
    const call = switchboard.add(
      { id, workspaceId: office.workspace.id, number: null, watcherId: member.id },
      switchboard.openRoom(),
    );
    call.start(setupOf({ id, kind: 'test', direction: 'inbound', line: anyLineOf(office, opening.memberId) }), opening);
    if (!call.feed.check) throw new Error('The check did not start');
    return call.feed.check;
  }

  async function verify(actor: Actor, memberId: string, typed: string) {
    const { workspace, members } = actor.office;
    if (!members.has(memberId)) throw notFound('member');
    const read = readNumber(typed, workspace.defaultCountry);
    if ('problem' in read) throw invalidField('forwardPhone', read.problem);
    const blocked = gate.checkDestination(workspace.id, read.e164);
    if (blocked) throw refusalError(blocked);
    if (directory.activeNumber(read.e164)) {
      throw invalidField(
        'forwardPhone',
        'That is a business number on this system, so calls would go round in a loop. Enter a phone of your own.',
      );
    }
    await limit('verifyMember', memberId);
    await limit('verifyPhone', `${workspace.id}:${read.e164}`);
    const code = String(randomInt(100_000, 1_000_000));
    const check = startCheck(actor, { type: 'verify', memberId, phone: read.e164, code });
    return { code, checkId: check.id, forwardPhone: read.e164 };
  }

  function forget({ office }: Actor, memberId: string): Promise<void> {
    if (!office.members.has(memberId)) throw notFound('member');
    return changeMember(services, office.workspace.id, memberId, { forwardPhone: null, pinHash: null, pinFailures: 0 });
  }

  const setPin = ({ office, member }: Actor, pinHash: string | null) =>
    changeMember(services, office.workspace.id, member.id, { pinHash, pinFailures: 0 });

  return {
    'POST /me/phone': ({ actor, body }) => verify(actor, actor.member.id, body.forwardPhone),
    'POST /members/:id/phone': ({ actor, params, body }) => verify(actor, params.id, body.forwardPhone),
    'DELETE /me/phone': ({ actor }) => forget(actor, actor.member.id),
    'DELETE /members/:id/phone': ({ actor, params }) => forget(actor, params.id),
    'PUT /me/pin': async ({ actor, body }) => setPin(actor, await hashSecret(body.pin)),
    'DELETE /me/pin': ({ actor }) => setPin(actor, null),
    'POST /me/ring-test': async ({ actor }) => {
      const { member } = actor;
      if (presence.isOnCall(member.id)) throw new ApiError(409, 'member_busy', 'Finish your call first.');
      await limit('test', member.id);
      return startCheck(actor, { type: 'ring_test', memberId: member.id, phone: ownPhoneOf(services, member) });
    },
  };
}

// The endpoints that start and control live calls.
import type { callEndpoints } from '@/shared/api/calls';
import type { Call, LegKind, PhoneNumber } from '@/shared/model';
import { emergencyNumber, readNumber } from '@/shared/phone';
import { numberToUse } from '../access/numbers';
import { ApiError, invalidField, notFound } from '../http/api-error';
import type { Actor, Handlers } from '../http/handlers';
import type { Office } from '../platform';
import type { Commands } from './commands';
import type { Refusal } from './contract';
import { reportEmergency } from './emergency';
import type { MediaGrants } from './media-grant';
import type { Placement } from './placing';
import type { CallServices } from './services';
import type { Switchboard } from './switchboard';
import { ownPhoneOf } from './world';

const EMERGENCY_REPORTS_PER_HOUR = 20;

export const refusalError = ({ code, message }: Refusal) =>
  new ApiError(code === 'cap_reached' ? 429 : 403, code, message);

/** The caller ID for calls that belong to no number: one of the member's own, or else any of the workspace's. */
export function anyLineOf({ numbers }: Office, memberId: string): string | null {
  const lines = [...numbers.values()].filter(({ state, voice }) => state === 'active' && voice);
  return (lines.find(({ assignees }) => assignees.includes(memberId)) ?? lines[0])?.e164 ?? null;
}

export function callHandlers(
  services: CallServices,
  switchboard: Switchboard,
  commands: Commands,
  grants: MediaGrants,
): Handlers<typeof callEndpoints> {
  const { presence, gate, registry, settings, cluster } = services;

  /** A request that names no app speaks for the member's newest, preferring one under the same sign-in. */
  function clientOf({ member, deviceId }: Actor, named: string | undefined): string {
    const open = presence.openApps(member.id);
    return named ?? (open.find((app) => app.deviceId === deviceId) ?? open[0])?.clientId ?? deviceId;
  }

  function fromApp(actor: Actor, body: { draftId?: string; clientId?: string }, kind: Placement['kind']): Placement {
    return {
      workspaceId: actor.office.workspace.id,
      memberId: actor.member.id,
      draftId: body.draftId,
      kind,
      number: null,
      line: null,
      remote: null,
      colleagueId: null,
      emergency: false,
      from: { leg: 'app', clientId: clientOf(actor, body.clientId), waitForAudio: body.clientId !== undefined },
    };
  }

  async function placeCall(placement: Placement): Promise<Call> {
    const { record } = await commands.place(placement);
    if (!record) throw new ApiError(409, 'member_busy', 'That draft is in use by an audio test.');
    return record;
  }

  function voiceNumber(actor: Actor, numberId: string): PhoneNumber {
    if (!numberId) throw invalidField('numberId', 'Choose the number to call from.');
    const number = numberToUse(actor, numberId);
    if (!number.voice) throw invalidField('numberId', 'That number cannot make calls.');
    return number;
  }

  async function tellAdmins(
    actor: Actor,
    digits: string,
    outcome: Parameters<typeof reportEmergency>[3],
  ): Promise<void> {
    const reports = await cluster.ledger.add(`emergency:${actor.member.id}`, 1, 3_600_000);
    if (reports <= EMERGENCY_REPORTS_PER_HOUR) reportEmergency(services, actor, digits, outcome);
  }

  async function callEmergency(
    actor: Actor,
    body: { numberId: string; draftId?: string; clientId?: string; leg: LegKind },
    digits: string,
  ): Promise<Call> {
    try {
      const number = actor.office.numbers.get(body.numberId);
      // A member who has a phone at hand is better off dialling on it than waiting for it to ring.
      if (
        number?.state !== 'active' ||
        body.leg === 'phone' ||
        !settings.EMERGENCY_COUNTRIES.includes(number.country)
      ) {
        throw new ApiError(
          422,
          'emergency_unavailable',
          `This system cannot call emergency services. Dial ${digits} from a mobile or desk phone now.`,
        );
      }
      const call = await placeCall({
        ...fromApp(actor, body, 'outside'),
        number,
        line: number.e164,
        remote: digits,
        emergency: true,
      });
      void tellAdmins(actor, digits, 'trunk');
      return call;
    } catch (error) {
      void tellAdmins(actor, digits, 'refused');
      throw error;
    }
  }

  return {
    'POST /calls/token': ({ actor }) => grants.grant(actor.deviceId),

    'POST /calls/drafts': async ({ actor, body: { token, clientId, ...offer } }) => {
      await grants.check(token, actor.deviceId);
      const draft = switchboard.openDraft(actor.office.workspace.id, actor.member.id, clientId);
      try {
        return { id: draft.id, sdp: await draft.room.answerOffer(actor.member.id, clientId, offer) };
      } catch (error) {
        await switchboard.closeDraft(draft);
        throw error;
      }
    },

    'POST /calls/:id/media': async ({ actor, params, body: { token, clientId, ...offer } }) => {
      await grants.check(token, actor.deviceId);
      return {
        sdp: await commands.offer(actor.office.workspace.id, params.id, { memberId: actor.member.id, clientId, offer }),
      };
    },

    'POST /calls': async ({ actor, body }) => {
      const { id: workspaceId, defaultCountry } = actor.office.workspace;
      const countries = [defaultCountry, actor.office.numbers.get(body.numberId)?.country ?? defaultCountry];
      const [digits] = countries.flatMap((country) => emergencyNumber(body.remote, country) ?? []);
      if (digits) return callEmergency(actor, body, digits);

      const read = readNumber(body.remote, defaultCountry);
      if ('problem' in read) throw invalidField('remote', read.problem);
      const blocked = gate.checkDestination(workspaceId, read.e164);
      if (blocked) throw refusalError(blocked);
      const number = voiceNumber(actor, body.numberId);
      if (number.e164 === read.e164)
        throw invalidField('remote', 'A number cannot call itself. Choose another caller ID.');
      // The leg takes its own place when it is dialled; this only gives a full cap as the answer to the request.
      const verdict = await gate.admit(workspaceId, read.e164);
      if ('code' in verdict) throw refusalError(verdict);
      verdict.release();

      const placement = { ...fromApp(actor, body, 'outside'), number, line: number.e164, remote: read.e164 };
      if (body.leg === 'app') return placeCall(placement);
      const phone = ownPhoneOf(services, actor.member);
      if (!phone) throw new ApiError(409, 'no_own_phone', 'Verify your own phone in Profile first.');
      return placeCall({ ...placement, from: { leg: 'phone', phone } });
    },

    'POST /calls/colleague': ({ actor, body }) => {
      const colleague = actor.office.members.get(body.memberId);
      if (!colleague) throw notFound('member');
      if (colleague.id === actor.member.id) throw invalidField('memberId', 'Choose someone other than yourself.');
      if (colleague.chosenStatus === 'offline')
        throw new ApiError(409, 'member_unavailable', `${colleague.name} is offline.`);
      return placeCall({
        ...fromApp(actor, body, 'colleague'),
        colleagueId: colleague.id,
        line: anyLineOf(actor.office, colleague.id),
      });
    },

    'POST /calls/echo': async ({ actor, body }) => ({ id: (await commands.place(fromApp(actor, body, 'echo'))).id }),

    'POST /calls/greeting': async ({ actor, body }) => {
      const number = actor.office.numbers.get(body.numberId);
      if (!number) throw notFound('number');
      return { id: (await commands.place({ ...fromApp(actor, body, 'greeting'), number })).id };
    },

    'POST /calls/emergency': async ({ actor, body }) => tellAdmins(actor, body.digits, body.outcome),

    'POST /calls/:id/actions': ({ actor, params, body }) =>
      commands.act(actor.office.workspace.id, params.id, {
        type: 'action',
        memberId: actor.member.id,
        deviceId: actor.deviceId,
        clientId: clientOf(actor, 'clientId' in body ? body.clientId : undefined),
        action: body,
      }),

    'GET /calls/live': ({ actor }) => ({ items: registry.liveFor(actor.member.id), next: null }),
  };
}

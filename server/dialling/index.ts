// The one gate for everything that costs money, and the Admin's endpoints for its policy.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { diallingEndpoints } from '@/shared/api/dialling';
import { workspaces } from '../accounts/tables';
import type { DiallingGate, Permit } from '../calls/contract';
import { invalidField } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import type { Platform } from '../platform';
import { whyBlocked } from './destination';
import { openMinutes } from './minutes';
import { createPacer } from './pacer';
import { CAPS, operatorLimits, policyInForce } from './policy';

const MINUTE_MS = 60_000;

export async function startDialling(platform: Platform) {
  const { db, settings, directory, clock, cluster } = platform;
  const limits = operatorLimits(settings);
  const minutes = await openMinutes(platform);
  const policyOf = (workspaceId: string) => policyInForce(directory.office(workspaceId)?.policy, limits);

  /** Each minute is counted as it starts, as carriers bill it, so the last one allowed is known a minute ahead. */
  function permitFor(workspaceId: string, leave: () => void): Permit {
    let state: 'dialling' | 'metered' | 'warned' | 'released' = 'dialling';
    let cancelTimer: (() => void) | undefined;

    async function startMinute(ordinal: number, onCap: () => void): Promise<void> {
      cancelTimer = clock.after(MINUTE_MS, () => void startMinute(ordinal + 1, onCap));
      const today = await minutes.add(workspaceId, 1);
      const { callMinutes, dailyMinutes } = policyOf(workspaceId);
      if (state !== 'metered' || (ordinal < callMinutes && today < dailyMinutes)) return;
      cancelTimer();
      state = 'warned';
      onCap();
    }

    return {
      answered(onCap) {
        if (state !== 'dialling') return;
        state = 'metered';
        void startMinute(1, onCap);
      },
      release() {
        if (state === 'released') return;
        state = 'released';
        cancelTimer?.();
        leave();
      },
    };
  }

  const gate: DiallingGate = {
    checkDestination(workspaceId, e164) {
      const message = whyBlocked(e164, policyOf(workspaceId).countries);
      return message === null ? null : { code: 'destination_blocked', message };
    },

    async admit(workspaceId, e164) {
      const blocked = gate.checkDestination(workspaceId, e164);
      if (blocked) return blocked;
      const { concurrentCalls, dailyMinutes } = policyOf(workspaceId);
      if ((await minutes.add(workspaceId, 0)) >= dailyMinutes) {
        const message = `Today's limit of ${dailyMinutes} dialled minutes is used up. An Admin can raise it.`;
        return { code: 'cap_reached', message };
      }
      const place = [`legs:${workspaceId}`, randomUUID()] as const;
      if (!(await cluster.ledger.take(...place, concurrentCalls))) {
        const message = `The limit of ${concurrentCalls} outside calls at once is reached. Try again when one ends.`;
        return { code: 'cap_reached', message };
      }
      return permitFor(workspaceId, () => void cluster.ledger.release(...place));
    },

    pace: createPacer(settings.SIP_CALLS_PER_SECOND),
  };

  const standing = async (workspaceId: string) => ({
    policy: policyOf(workspaceId),
    limits,
    minutesToday: await minutes.add(workspaceId, 0),
  });

  const handlers: Handlers<typeof diallingEndpoints> = {
    'GET /dialling-policy': ({ actor }) => standing(actor.member.workspaceId),

    'PATCH /dialling-policy': async ({ actor: { member }, body }) => {
      const policy = { ...policyOf(member.workspaceId), ...body };
      policy.countries = [...new Set(policy.countries)];
      const barred = policy.countries.find((country) => !limits.countries.includes(country));
      if (barred !== undefined) throw invalidField('countries', `This server cannot allow calls to "${barred}".`);
      const excess = CAPS.find((cap) => policy[cap] > limits[cap]);
      if (excess) throw invalidField(excess, `The server's operator allows at most ${limits[excess]}.`);
      await db.update(workspaces).set({ policy }).where(eq(workspaces.id, member.workspaceId));
      await directory.reload(member.workspaceId);
      return standing(member.workspaceId);
    },
  };

  return { gate, handlers, close: minutes.close };
}

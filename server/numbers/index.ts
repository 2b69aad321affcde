// Business numbers: searching, buying, their settings and greetings, and releasing them.
import { rm } from 'node:fs/promises';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Checked } from '@/shared/api';
import type { numberEndpoints } from '@/shared/api/numbers';
import type { PhoneNumber } from '@/shared/model';
import { readNumber } from '@/shared/phone';
import { seesNumber, visibleNumber } from '../access/visibility';
import { createAudio } from '../call-log/audio';
import { audioFile } from '../calls/audio-files';
import { type Database, onlyRow } from '../db/database';
import { ApiError, forbidden, invalidField, notFound } from '../http/api-error';
import type { Actor, Handlers } from '../http/handlers';
import type { Platform } from '../platform';
import { createHolding, type NumberRow } from './holding';
import { numberRecordOf } from './record';
import { fitting } from './search';
import type { NumberSupply } from './supply';
import { numbers } from './tables';

type Changes = Checked<'PATCH /numbers/:id', 'body'>;

function isOneSwap({ assignees, ...others }: Changes, present: string[]): boolean {
  if (!assignees || Object.keys(others).length > 0 || assignees.length !== present.length) return false;
  return assignees.filter((id) => !present.includes(id)).length <= 1;
}

async function rowOf(db: Database, { member }: Actor, id: string, lock = false): Promise<NumberRow> {
  const query = db
    .select()
    .from(numbers)
    .where(and(eq(numbers.id, id), eq(numbers.workspaceId, member.workspaceId)));
  const [row] = await (lock ? query.for('update') : query);
  if (!row) throw notFound('number');
  if (!seesNumber(member, row)) throw forbidden('That number is not assigned to you.');
  return row;
}

/** `supply` is null when a real trunk is set without a stock file. */
export async function startNumbers(platform: Platform, { supply }: { supply: NumberSupply | null }) {
  const { db, settings } = platform;
  const holding = createHolding(platform, supply);
  const audio = createAudio(platform);
  await holding.resume();

  function neededSupply(): NumberSupply {
    if (supply) return supply;
    const message = "No numbers are on offer yet. The server's operator lists them in the NUMBER_STOCK file.";
    throw new ApiError(409, 'no_stock', message);
  }

  async function setGreeting(numberId: string, greetingId: string | null): Promise<PhoneNumber> {
    const which = eq(numbers.id, numberId);
    const before = onlyRow(await db.select().from(numbers).where(which));
    const number = onlyRow(await holding.change(which, { greetingId }));
    if (before.greetingId && before.greetingId !== greetingId) {
      await rm(audioFile(settings.RECORDINGS_DIR, 'greeting', before.greetingId), { force: true });
    }
    return number;
  }

  function greetingOf(actor: Actor, numberId: string): string {
    const { greetingId } = visibleNumber(actor, numberId);
    if (!greetingId) throw notFound('greeting');
    return greetingId;
  }

  const handlers: Handlers<typeof numberEndpoints> = {
    'GET /numbers': async ({ actor: { member }, query }) => {
      const held = query.state === 'held' ? ne(numbers.state, 'released') : undefined;
      const rows = await db
        .select()
        .from(numbers)
        .where(and(eq(numbers.workspaceId, member.workspaceId), held))
        .orderBy(numbers.createdAt, numbers.id);
      return { items: rows.filter((row) => seesNumber(member, row)).map(numberRecordOf), next: null };
    },

    'GET /numbers/available': async ({ query: { country, type, pattern, cursor, limit } }) => {
      const rows = await db
        .select({ e164: numbers.e164 })
        .from(numbers)
        .where(and(eq(numbers.country, country), inArray(numbers.state, ['provisioning', 'active', 'releasing'])));
      const taken = new Set(rows.map(({ e164 }) => e164));
      const offered = fitting(neededSupply().list(country, type), pattern);
      const rest = offered.slice(offered.findIndex(({ e164 }) => e164.slice(1) === cursor) + 1);
      const free = rest.filter(({ e164 }) => !taken.has(e164));
      return { items: free.slice(0, limit), next: (free.length > limit && free[limit - 1]?.e164.slice(1)) || null };
    },

    'POST /numbers': ({ actor, body }) => {
      const read = readNumber(body.e164, actor.office.workspace.defaultCountry);
      if ('problem' in read) throw invalidField('e164', read.problem);
      const offer = neededSupply().find(read.e164);
      if (!offer) throw new ApiError(409, 'number_unavailable', 'That number is not on offer. Choose another.');
      return holding.buy(neededSupply(), offer, actor.member);
    },

    'GET /numbers/:id': async ({ actor, params }) => numberRecordOf(await rowOf(db, actor, params.id)),

    'PATCH /numbers/:id': async ({ actor, params, body }) => {
      const changes = body.assignees ? { ...body, assignees: [...new Set(body.assignees)] } : body;
      const { before, after } = await db.transaction(async (tx) => {
        const row = await rowOf(tx, actor, params.id, true);
        if (actor.member.role !== 'admin' && !isOneSwap(changes, row.assignees)) {
          throw forbidden('A Manager can swap one assignee for another. Other changes are for an Admin.');
        }
        if (row.state === 'released') throw new ApiError(409, 'number_released', 'That number has been released.');
        if (changes.assignees?.some((id) => !actor.office.members.has(id))) {
          throw invalidField('assignees', 'Assign only members who have joined this workspace.');
        }
        const updated = tx
          .update(numbers)
          .set({ label: row.label, ...changes })
          .where(eq(numbers.id, row.id));
        return { before: row, after: onlyRow(await updated.returning()) };
      });
      return holding.announce(after, before.assignees);
    },

    'DELETE /numbers/:id': async ({ actor, params }) => {
      await holding.release(await rowOf(db, actor, params.id));
      return numberRecordOf(await rowOf(db, actor, params.id));
    },

    'GET /numbers/:id/greeting': ({ actor, params, response }) =>
      audio.send(response, 'greeting', greetingOf(actor, params.id)),

    'POST /numbers/:id/greeting/playback': async ({ actor, params }) => ({
      greeting: await audio.link(actor, 'greeting', greetingOf(actor, params.id)),
    }),

    'DELETE /numbers/:id/greeting': ({ actor, params }) => setGreeting(visibleNumber(actor, params.id).id, null),
  };

  return {
    handlers,
    setGreeting: async (numberId: string, greetingId: string) => void (await setGreeting(numberId, greetingId)),
    close: holding.close,
  };
}

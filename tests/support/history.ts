// Numbers and past calls for tests that need no live call.
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { expect } from 'vitest';
import { audioFile, type AudioKind } from '@/server/calls/audio-files';
import type { CallFacts } from '@/server/calls/contract';
import type { NumberSupply } from '@/server/numbers/supply';
import type { AvailableNumber } from '@/shared/model';
import type { TestMember, TestServer } from './server';

export const CALLER = '+447700900123';

/** London drama numbers, whose purchase the test confirms or refuses by replacing `provision`. */
export function listedSupply(): NumberSupply {
  const stock = Array.from({ length: 200 }, (_, index): AvailableNumber => {
    const e164 = `+442079460${100 + index}`;
    return { e164, country: 'GB', type: 'local', monthlyCost: '4.00', voice: true, sms: true };
  });
  return {
    list: (country, type) => stock.filter((number) => number.country === country && number.type === type),
    find: (e164) => stock.find((number) => number.e164 === e164),
    provision: async (e164) => `sandbox:${e164}`,
    release: async () => {},
  };
}

export async function activeNumber(admin: TestMember, assignees: { id: string }[] = [admin]) {
  const { items } = await admin.get('/numbers/available?country=GB&type=local');
  const { id } = await admin.post('/numbers', { e164: items[0].e164 });
  await expect.poll(async () => (await admin.get(`/numbers/${id}`)).state, { timeout: 20_000 }).toBe('active');
  return admin.patch(`/numbers/${id}`, { assignees: assignees.map((member) => member.id) });
}

type Line = { id: string | null; workspaceId: string };

let lastStart = 0;

/** An inbound call that rang for these members and that nobody took. Each starts later than the one before. */
export function missedCall(number: Line, rung: { id: string }[], more: Partial<CallFacts> = {}): CallFacts {
  lastStart = Math.max(lastStart + 1, Date.now());
  const startedAt = more.startedAt ?? new Date(lastStart).toISOString();
  return {
    id: randomUUID(),
    workspaceId: number.workspaceId,
    numberId: number.id,
    memberId: null,
    colleagueId: null,
    direction: 'inbound',
    remote: CALLER,
    state: 'missed',
    ending: 'no_answer',
    startedAt,
    answeredAt: null,
    endedAt: startedAt,
    durationSec: 0,
    leg: 'app',
    voicemailSec: null,
    providerCallId: 'test',
    timeline: [{ type: 'started', at: startedAt }],
    recorded: false,
    members: rung.map(({ id }) => ({ memberId: id, talked: false, talkSec: 0 })),
    ...more,
  };
}

/** An inbound call that the member took for a minute. */
export function takenCall(number: Line, member: { id: string }, more: Partial<CallFacts> = {}): CallFacts {
  const call = missedCall(number, [], more);
  return {
    ...call,
    memberId: member.id,
    state: 'completed',
    ending: 'hung_up',
    answeredAt: call.startedAt,
    endedAt: new Date(Date.parse(call.startedAt) + 60_000).toISOString(),
    durationSec: 60,
    members: [{ memberId: member.id, talked: true, talkSec: 60 }],
    ...more,
  };
}

export async function writeAudio(server: TestServer, kind: AudioKind, id: string, content: string): Promise<string> {
  const file = audioFile(server.platform.settings.RECORDINGS_DIR, kind, id);
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
  return file;
}

export const idsIn = (page: { items: { id: string }[] }) => page.items.map(({ id }) => id);

/** Follows a list's cursors to its end. */
export async function everyPage(member: TestMember, path: string) {
  const items = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await member.get(cursor ? `${path}&cursor=${cursor}` : path);
    items.push(...page.items);
    cursor = page.next;
  }
  return { items };
}

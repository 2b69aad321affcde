// A team with a business number, and an SMSC whose every answer a test chooses.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { expect } from 'vitest';
import { addressOf } from '@/server/carrier/smpp/parts';
import {
  Command,
  readShortMessage,
  type ShortMessage,
  writeFields,
  writeShortMessage,
} from '@/server/carrier/smpp/pdu';
import { type Answer, openSession, type Session } from '@/server/carrier/smpp/session';
import type { CallFacts } from '@/server/calls/contract';
import type { Json, TestServer } from '@/tests/support/server';
import { buyNumber } from '@/tests/support/test-app';

export const CUSTOMER = '+442079460958';
export const RUNS = Number(process.env.FUZZ_RUNS ?? 500);

/** Agent A has the number, and Agent B has none. */
export async function textingTeam(server: TestServer) {
  const team = await server.team();
  const number = await buyNumber(team.admin, { assignees: [team.agent.id] });
  const current = (message: Json) => team.agent.get(`/messages/${message.id}`);
  return {
    ...team,
    number,
    current,
    text: (body: string, more = {}) =>
      team.agent.post('/messages', { numberId: number.id, remote: CUSTOMER, body, ...more }),
    reaches: (message: Json, state: string) => expect.poll(async () => (await current(message)).state).toBe(state),
    bodies: async () => (await team.agent.get('/messages?limit=200')).items.map(({ body }: Json) => body).reverse(),
  };
}

export function missedCall({ workspace, number, agent }: Awaited<ReturnType<typeof textingTeam>>): CallFacts {
  const now = new Date().toISOString();
  return {
    ...{ id: randomUUID(), workspaceId: workspace.id, numberId: number.id, memberId: null, colleagueId: null },
    ...{ direction: 'inbound', remote: CUSTOMER, state: 'missed', ending: 'no_answer', leg: 'app' },
    ...{ startedAt: now, answeredAt: null, endedAt: now, durationSec: 0, voicemailSec: null, recorded: false },
    ...{ providerCallId: randomUUID(), timeline: [], members: [{ memberId: agent.id, talked: false, talkSec: 0 }] },
  };
}

export const accepted = (id: string): Answer => ({ status: 0, body: writeFields(id) });

export const shortMessage = (
  from: string,
  to: string,
  data: Buffer,
  more: Partial<ShortMessage> = {},
): ShortMessage => ({
  ...{ from: addressOf(from), to: addressOf(to), data },
  ...{ esmClass: 0, wantsReceipt: false, coding: 0, options: new Map(), ...more },
});

export async function scriptedSmsc() {
  const links = new Map<Socket, Session>();
  const server = createServer((socket) => {
    const session: Session = openSession(socket, {
      answerWithinMs: 20_000,
      onError: console.error,
      async onRequest({ command, body }) {
        if (command === Command.bindTransceiver) {
          if (!smsc.open) return { status: 0x0d };
          links.set(
            socket.on('close', () => links.delete(socket)),
            session,
          );
          return accepted('test');
        }
        smsc.submitted.push(readShortMessage(body));
        return smsc.answer(smsc.submitted.at(-1)!);
      },
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const smsc = {
    url: `smpp://test:secret@127.0.0.1:${(server.address() as AddressInfo).port}`,
    open: true,
    submitted: [] as ShortMessage[],
    answer: (_: ShortMessage): Answer | Promise<Answer> => accepted(randomUUID()),
    links: () => links.size,
    /** Gives the status that the server answered with. */
    async deliver(message: ShortMessage | Buffer, link = 0) {
      await expect.poll(() => links.size).toBeGreaterThan(link);
      const body = Buffer.isBuffer(message) ? message : writeShortMessage(message);
      return (await [...links.values()][link]!.request(Command.deliver, body)).status;
    },
    receipt: (id: string, stat = 'DELIVRD', link = 0): Promise<number> =>
      smsc.deliver(
        shortMessage(CUSTOMER, '', Buffer.from(`id:${id} sub:001 stat:${stat} err:000 text:`), { esmClass: 4 }),
        link,
      ),
    drop() {
      for (const socket of links.keys()) socket.destroy();
      links.clear();
    },
    close() {
      smsc.drop();
      server.close();
    },
  };
  return smsc;
}

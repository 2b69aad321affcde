// Records written straight into the database, for tests that are not about how they come to be.
import { numbers } from '@/server/numbers/tables';
import type { TestServer } from '../support/server';

let serial = 100;

export async function addNumber({ platform }: TestServer, workspaceId: string, assignees: string[]) {
  const kind = { country: 'GB', type: 'local', voice: true, sms: true, monthlyCost: '4.00', state: 'active' } as const;
  const e164 = `+441134960${serial++}`;
  const values = { ...kind, workspaceId, assignees, e164, providerId: `sandbox:${e164}` };
  const [number] = await platform.db.insert(numbers).values(values).returning();
  await platform.directory.reload(workspaceId);
  return number!;
}

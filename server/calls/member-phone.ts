// What is stored of a member's own phone: its number, and the PIN that lets it call out.
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { verifySecret } from '../accounts/secrets';
import { members, PIN_ATTEMPTS } from '../accounts/tables';
import type { Platform } from '../platform';

type MemberChanges = Partial<Pick<typeof members.$inferInsert, 'status' | 'forwardPhone' | 'pinHash' | 'pinFailures'>>;

export async function changeMember(
  { db, directory }: Platform,
  workspaceId: string,
  memberId: string,
  changes: MemberChanges,
): Promise<void> {
  await db
    .update(members)
    .set(changes)
    .where(and(eq(members.id, memberId), eq(members.workspaceId, workspaceId)));
  await directory.reload(workspaceId);
}

export async function tryPin(
  platform: Platform,
  workspaceId: string,
  memberId: string,
  pin: string,
): Promise<'right' | 'wrong' | 'locked'> {
  // The attempt is counted before it is checked, so that calls made side by side get no extra guesses.
  const [attempt] = await platform.db
    .update(members)
    .set({ pinFailures: sql`${members.pinFailures} + 1` })
    .where(and(eq(members.id, memberId), isNotNull(members.pinHash), lt(members.pinFailures, PIN_ATTEMPTS)))
    .returning({ hash: members.pinHash, failures: members.pinFailures });
  if (!attempt?.hash) return 'locked';
  if (await verifySecret(pin, attempt.hash)) {
    await changeMember(platform, workspaceId, memberId, { pinFailures: 0 });
    return 'right';
  }
  if (attempt.failures < PIN_ATTEMPTS) return 'wrong';
  await platform.directory.reload(workspaceId);
  return 'locked';
}

// A member's row as routing and the API know it.
import { type members, PIN_ATTEMPTS, type workspaces } from '../accounts/tables';
import type { Workspace } from '@/shared/model';
import type { Colleague } from '../platform';

export function colleagueOf(row: typeof members.$inferSelect, devices: Colleague['devices']): Colleague {
  const { accountId, status, pinHash, pinFailures, invitedAt, removedAt, ...shown } = row;
  return {
    ...shown,
    chosenStatus: status,
    pin: !pinHash ? 'none' : pinFailures >= PIN_ATTEMPTS ? 'locked' : 'set',
    invitedAt: invitedAt.toISOString(),
    active: accountId !== null,
    devices,
  };
}

export function workspaceRecordOf({ policy, createdAt, ...row }: typeof workspaces.$inferSelect): Workspace {
  return { ...row, createdAt: createdAt.toISOString() };
}

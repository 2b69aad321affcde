// Which calls count as missed, and who is told of them.
import type { CallState } from '@/shared/model';
import type { CallFacts } from '../calls/contract';
import type { Directory } from '../platform';

export const wasMissed = (state: CallState): boolean => state === 'missed' || state === 'voicemail';

/** The members who were rung, or else the number's assignees. Nobody for a call that was not missed. */
export function whoMissed(directory: Directory, call: CallFacts): string[] {
  const { state, workspaceId, numberId, colleagueId, direction, members } = call;
  if (!wasMissed(state)) return [];
  if (colleagueId) return [colleagueId];
  if (direction === 'outbound' || !numberId) return [];
  if (members.length > 0) return members.map(({ memberId }) => memberId);
  return directory.office(workspaceId)?.numbers.get(numberId)?.assignees ?? [];
}

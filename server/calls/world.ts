// The flow's view of the workspace, read from memory.
import type { Colleague, Platform } from '../platform';
import { audioFile } from './audio-files';
import type { Reach, World } from './flow/state';

export interface Whereabouts {
  workspaceId: string;
  numberId: string | null;
  /** An inbound caller's number. A member who calls from their own phone is not rung on it. */
  caller: string | null;
}

/** A member's phone, unless dialling it would come back into this system. */
export const ownPhoneOf = ({ directory }: Platform, { forwardPhone }: Colleague): string | null =>
  forwardPhone && !directory.activeNumber(forwardPhone) ? forwardPhone : null;

export function worldOf(platform: Platform, { workspaceId, numberId, caller }: Whereabouts): World {
  const { directory, presence, clock, settings } = platform;
  const office = directory.office(workspaceId);
  const number = numberId ? office?.numbers.get(numberId) : undefined;

  const reachOf = (member: Colleague): Reach => ({
    id: member.id,
    name: member.name,
    extension: member.extension,
    status: member.chosenStatus,
    mode: member.forwardMode ?? number?.forwardMode ?? 'app_then_phone',
    phone: member.forwardPhone === caller ? null : ownPhoneOf(platform, member),
    confirmByKey: member.confirmByKey,
    hasApp: member.devices.some(({ wakeable }) => wakeable) || presence.openApps(member.id).length > 0,
    onCall: presence.isOnCall(member.id),
  });
  const member = (memberId: string) => {
    const found = office?.members.get(memberId);
    return found && reachOf(found);
  };

  return {
    now: clock.now(),
    member,
    assignees: () => number?.assignees.flatMap((memberId) => member(memberId) ?? []) ?? [],
    colleagues: () => [...(office?.members.values() ?? [])].map(reachOf),
    audioFile: (kind, callId) => audioFile(settings.RECORDINGS_DIR, kind, callId),
  };
}

// Who a call to a number would really ring, and where.
import type { Member, PhoneNumber } from '@/shared/model';

export interface Reach {
  member: Member;
  rings: boolean;
  /** Where they ring, or why they don't. */
  how: string;
}

function reachOf(member: Member, number: PhoneNumber): Omit<Reach, 'member'> {
  if (member.chosenStatus !== 'available') return { rings: false, how: `Not rung while ${member.chosenStatus}` };
  const mode = member.forwardMode ?? number.forwardMode;
  const phone = mode !== 'app' && member.forwardPhone !== null;
  // A member with no verified phone rings in the app whatever the mode.
  const app = member.appReachable && (mode !== 'phone' || !phone);
  if (app && phone) return { rings: true, how: 'Rings in the app, then on their own phone' };
  if (phone) return { rings: true, how: 'Rings on their own phone' };
  if (app) return { rings: true, how: mode === 'app' ? 'Rings in the app' : 'Rings in the app; no own phone set up' };
  return {
    rings: false,
    how: mode === 'app' ? 'Can’t be reached: app closed' : 'Can’t be reached: app closed, no own phone',
  };
}

export const whoRings = (number: PhoneNumber, members: Member[]): Reach[] =>
  number.assignees.flatMap((id) => {
    const member = members.find((candidate) => candidate.id === id);
    return member ? [{ member, ...reachOf(member, number) }] : [];
  });

/** Null while somebody would ring, and for a number that takes no calls. */
export function reachWarning(number: PhoneNumber, reach: Reach[]): string | null {
  if (number.state !== 'active' || !number.voice || reach.some(({ rings }) => rings)) return null;
  return number.assignees.length === 0 ? 'Nobody is assigned' : 'Nobody can be reached';
}

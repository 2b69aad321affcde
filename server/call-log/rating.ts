// Who may rate a call, and for how long.
import type { Call, Role } from '@/shared/model';
import { oversees } from '../access/visibility';
import { ApiError, forbidden } from '../http/api-error';

export const RATING_WINDOW_MS = 24 * 3_600_000;

interface Standing {
  call: Call;
  /** Whether the member placed or took the call. */
  party: boolean;
}

/** A call that nobody took is open to everyone who can see it. */
export function reviewRefusal({ call, party }: Standing, member: { role: Role }): ApiError | null {
  if (party || oversees(member) || call.memberId === null) return null;
  return forbidden('Only the members who were on this call, or a Manager, can rate or tag it.');
}

/** The 24 hours run from the first rating, and changing it does not extend them. */
export function lateRefusal({ ratedAt }: Call, now: number): ApiError | null {
  if (ratedAt === null || now - Date.parse(ratedAt) <= RATING_WINDOW_MS) return null;
  return new ApiError(409, 'rating_locked', 'A rating can be changed only within 24 hours.');
}

// Who may call or text from a number.
import type { PhoneNumber } from '@/shared/model';
import { ApiError, forbidden } from '../http/api-error';
import type { Actor } from '../http/handlers';
import { visibleNumber } from './visibility';

/** Only its assignees may, whatever their role, and only while it is active. */
export function numberToUse(actor: Actor, numberId: string): PhoneNumber {
  const number = visibleNumber(actor, numberId);
  if (!number.assignees.includes(actor.member.id)) throw forbidden('That number is not assigned to you.');
  if (number.state !== 'active') throw new ApiError(409, 'number_inactive', 'That number is not active.');
  return number;
}

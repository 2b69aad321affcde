// Who may see and use which number, call and message. Routes and socket events both ask here.
import { and, type Column, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Access } from '@/shared/api/endpoint';
import type { PhoneNumber, Role } from '@/shared/model';
import { forbidden, notFound } from '../http/api-error';
import type { Actor } from '../http/handlers';
import { numbers } from '../numbers/tables';
import type { Audience, Colleague, Office } from '../platform';

/** Managers and Admins see everything in their workspace. */
export const oversees = (member: { role: Role }): boolean => member.role !== 'agent';

export const holdsRole = (member: { role: Role }, access: Access): boolean =>
  access === 'admin' ? member.role === 'admin' : access !== 'manager' || oversees(member);

export const seesNumber = (member: Colleague, number: Pick<PhoneNumber, 'assignees'> | undefined): boolean =>
  oversees(member) || (number?.assignees.includes(member.id) ?? false);

/** A number of the workspace that is not released. Another workspace's is a 404, and one hidden from an Agent a 403. */
export function visibleNumber({ office, member }: Actor, numberId: string): PhoneNumber {
  const number = office.numbers.get(numberId);
  if (!number) throw notFound('number');
  if (!seesNumber(member, number)) throw forbidden('That number is not assigned to you.');
  return number;
}

/**
 * The condition for the rows of a table of calls or messages that the actor may see. An Agent sees those on their
 * numbers, released ones included, and those for which `tookPart` holds.
 */
export function visibleRows({ member }: Actor, table: { workspaceId: Column; numberId: Column }, tookPart?: SQL): SQL {
  const assigned = sql`${table.numberId} = any(array(
    select own.id from ${numbers} own
    where own.workspace_id = ${member.workspaceId} and ${member.id} = any(own.assignees)))`;
  const mine = oversees(member) ? undefined : or(assigned, tookPart);
  return sql`${and(eq(table.workspaceId, member.workspaceId), mine)}`;
}

export function isInAudience(member: Colleague, audience: Audience, office: Office): boolean {
  switch (audience.to) {
    case 'everyone':
      return true;
    case 'managers':
      return oversees(member);
    case 'admins':
      return holdsRole(member, 'admin');
    case 'members':
      return audience.memberIds.includes(member.id);
    case 'number':
      return (
        seesNumber(member, office.numbers.get(audience.numberId ?? '')) || !!audience.memberIds?.includes(member.id)
      );
  }
}

// Reads what went wrong from a database error.
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The driver's own error. The wrapper around it quotes the query's values, which must stay out of logs. */
export const driverError = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error);

const codeOf = (error: unknown) => String((driverError(error) as { code?: unknown } | null)?.code);

export const isUniqueViolation = (error: unknown): boolean => codeOf(error) === '23505';

export const isDiskFull = (error: unknown): boolean => ['53100', 'ENOSPC', 'EDQUOT'].includes(codeOf(error));

export class DatabaseAwayError extends Error {}

/** The database could not be reached or can't work just now, as opposed to refusing this query. */
export function isDatabaseAway(error: unknown): boolean {
  const cause = driverError(error);
  // SQLSTATE classes: connection, resources, operator intervention, system error; and a read-only standby.
  if (cause instanceof pg.DatabaseError) return /^(08|53|57|58|25006)/.test(cause.code ?? '');
  return error instanceof DrizzleQueryError || error instanceof DatabaseAwayError;
}

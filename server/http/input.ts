// Checks a request's parameters, query and body, and words each refusal for the field that caused it.
import { z } from 'zod';
import type { Endpoint } from '@/shared/api/endpoint';
import { ApiError, invalidField, notFound } from './api-error';

export const MAX_BODY_BYTES = 256 * 1024;
const MAX_DEPTH = 16;
const MAX_FIELD_MESSAGES = 20;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// PostgreSQL can't store a NUL, or half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function checkStorable(value: unknown, field: string, depth: number): void {
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    throw invalidField(field, 'Remove the null or broken character from this text.');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_DEPTH) throw invalidField(field, `Nest values at most ${MAX_DEPTH} deep.`);
  for (const [key, inner] of Object.entries(value)) checkStorable(inner, depth === 0 ? key : field, depth + 1);
}

/** For a rule that has no wording of its own. */
const plainWording: z.core.$ZodErrorMap = (issue) => {
  const field = issue.path?.join('.') || 'The body';
  if (issue.input === undefined) return `${field} is required.`;
  const builtIn = z.config().localeError?.(issue);
  return `${field}: ${typeof builtIn === 'string' ? builtIn : builtIn?.message}`;
};

function parse(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  checkStorable(value, 'body', 0);
  const parsed = schema.safeParse(value, { error: plainWording });
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues.slice(0, MAX_FIELD_MESSAGES);
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) fields[path.join('.') || 'body'] ??= message;
  throw new ApiError(400, 'invalid_input', [...new Set(Object.values(fields))].join(' '), fields);
}

function checkParams(route: string, given: Record<string, unknown>): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [, name = ''] of route.matchAll(/:(\w+)/g)) {
    const value = given[name];
    const isId = /^id$|Id$/.test(name);
    if (typeof value !== 'string' || (isId ? !UUID.test(value) : UNSTORABLE.test(value))) throw notFound('record');
    params[name] = isId ? value.toLowerCase() : value;
  }
  return params;
}

export interface RawInput {
  params: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export function checkInput(route: string, endpoint: Endpoint, raw: RawInput) {
  return {
    params: checkParams(route, raw.params),
    query: parse(endpoint.query, raw.query ?? {}),
    body: parse(endpoint.body, raw.body ?? {}),
  };
}

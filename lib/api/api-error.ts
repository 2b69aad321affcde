// A refused or failed request, in the server's own words.
import type { ApiErrorBody } from '@/shared/api/endpoint';

export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 when the server could not be reached. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const unreachable = () =>
  new ApiError(0, 'unreachable', 'The server can’t be reached. Check your connection and try again.');

/** A proxy's error page has no body of ours, and still needs a message. */
export function refusal(status: number, body: unknown): ApiError {
  const error = (body as Partial<ApiErrorBody> | null)?.error;
  return error?.message
    ? new ApiError(status, error.code, error.message, error.fields)
    : new ApiError(status, 'unexpected_answer', `The server had a problem (${status}). Try again in a moment.`);
}

/** Whether the same request might succeed later. */
export const isPassing = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

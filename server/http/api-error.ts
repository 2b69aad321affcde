// A refusal that reaches the client as `{ error: { code, message } }`.

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const notFound = (what: string) => new ApiError(404, 'not_found', `That ${what} does not exist.`);
export const forbidden = (message: string) => new ApiError(403, 'forbidden', message);
export const invalidField = (field: string, message: string) =>
  new ApiError(400, 'invalid_input', message, { [field]: message });

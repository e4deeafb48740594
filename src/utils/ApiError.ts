/** The server's error contract, or a `ConnectionErrorCode` when the server did not answer. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unexpected';
}

/** The code of an error response whose body is not available, or is not the API's. */
export function getCodeOfStatus(status: number): string {
  return status === 429 ? 'rate_limited' : status >= 500 ? 'internal_error' : 'unreachable';
}

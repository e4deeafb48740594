/** The server's error contract, or `offline`, `timeout` or `cancelled` when it did not answer. */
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

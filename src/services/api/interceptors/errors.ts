import { AxiosError, isAxiosError, type AxiosInstance } from 'axios';

import type { Schemas } from '../../../types/api';
import { ApiError } from '../ApiError';

const UNANSWERED_CODES: Record<string, string> = {
  [AxiosError.ERR_CANCELED]: 'cancelled',
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
};

function convertError(error: AxiosError<Partial<Schemas['ErrorResponse']> | null>): ApiError {
  if (!error.response) {
    return new ApiError(UNANSWERED_CODES[error.code ?? ''] ?? 'offline', error.message);
  }
  // A proxy's error page has no contract body.
  const { data, status } = error.response;
  return new ApiError(
    data?.code ?? 'unexpected',
    data?.message ?? error.message,
    status,
    data?.fieldErrors ?? {},
  );
}

/** Makes every failed request reject with an ApiError. */
export function addErrorConversion(http: AxiosInstance): void {
  http.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? convertError(error) : error;
  });
}

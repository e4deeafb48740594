import { AxiosError, isAxiosError, type AxiosInstance } from 'axios';

import type { NetworkMonitor } from '../../../device/types';
import type { Schemas } from '../../../types/api';
import { ApiError, getCodeOfStatus } from '../../../utils/ApiError';
import type { ConnectionErrorCode } from '../../../utils/errorMessages';

const CODES_BY_AXIOS_CODE: Record<string, ConnectionErrorCode> = {
  [AxiosError.ERR_CANCELED]: 'cancelled',
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
};

async function convertError(
  error: AxiosError<Partial<Schemas['ErrorResponse']> | null>,
  network: NetworkMonitor,
): Promise<ApiError> {
  if (!error.response) {
    const code =
      CODES_BY_AXIOS_CODE[error.code ?? ''] ??
      ((await network.checkIsOnline()) ? 'unreachable' : 'offline');
    return new ApiError(code, error.message);
  }
  // A proxy's error page has no contract body.
  const { data, status } = error.response;
  return new ApiError(
    data?.code ?? getCodeOfStatus(status),
    data?.message ?? error.message,
    status,
    data?.fieldErrors ?? {},
  );
}

/** Makes every failed request reject with an ApiError. */
export function addErrorConversion(http: AxiosInstance, network: NetworkMonitor): void {
  http.interceptors.response.use(undefined, async (error: unknown) => {
    throw isAxiosError(error) ? await convertError(error, network) : error;
  });
}

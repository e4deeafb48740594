import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '../../src/utils/ApiError';
import { FakeHttpError } from './route';

const DELAY_MS = 3000;
const FAULT_NAMES = [
  'delay',
  '500',
  '429',
  'timeout',
  'offline',
  'outage',
  'lostResponse',
] as const;

export type FaultName = (typeof FAULT_NAMES)[number];

export function isFaultName(name: string | null): name is FaultName {
  return FAULT_NAMES.some((faultName) => faultName === name);
}

function sleep(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Runs `handleRequest` under `fault`. `lostResponse` applies the request, then fails. */
export async function applyFault(
  fault: FaultName | null,
  request: InternalAxiosRequestConfig,
  handleRequest: () => unknown,
): Promise<unknown> {
  const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  switch (fault) {
    case null:
      return handleRequest();
    case 'delay':
      await sleep(DELAY_MS);
      return handleRequest();
    case '500':
      throw new FakeHttpError(500, 'internal_error');
    case '429':
      throw new FakeHttpError(429, 'rate_limited');
    case 'timeout':
      await sleep(request.timeout ?? 0);
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, request);
    case 'offline':
      throw new ApiError('offline', 'The fault acts as a phone without a connection');
    case 'outage':
      throw networkError;
    case 'lostResponse':
      await handleRequest();
      throw networkError;
  }
}

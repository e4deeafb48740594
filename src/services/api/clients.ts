import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

import type { NetworkMonitor } from '../../device/types';
import { addAuthentication } from './interceptors/authentication';
import { addErrorConversion } from './interceptors/errors';
import type { TokenManager } from './TokenManager';

const REQUEST_TIMEOUT_MS = 15_000;

export type EventSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface ApiConnection {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  /** Replaces the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the platform's WebSocket. */
  createSocket?(url: string): EventSocket;
}

function createBaseClient({ baseUrl, httpAdapter }: ApiConnection): AxiosInstance {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });
}

/** Creates the client for routes that need no session, such as `/auth/*`. */
export function createPublicClient(
  connection: ApiConnection,
  network: NetworkMonitor,
): AxiosInstance {
  const http = createBaseClient(connection);
  addErrorConversion(http, network);
  return http;
}

export function createMemberClient(
  connection: ApiConnection,
  network: NetworkMonitor,
  tokens: TokenManager,
): AxiosInstance {
  const http = createBaseClient(connection);
  addAuthentication(http, createBaseClient(connection), tokens);
  addErrorConversion(http, network);
  return http;
}

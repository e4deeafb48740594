import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ApiConnection } from '../../src/services/api/clients';
import { FakeSocket } from './FakeSocket';
import { applyFault, type FaultName } from './faults';
import { FakeHttpError, type FakeRoutes } from './route';
import { FAKE_ROUTES } from './routes';
import { createFakeState } from './state';

const ALL_ROUTES = '*';

function matchRoute(request: InternalAxiosRequestConfig): { name: string; id: string } {
  const requestLine = `${request.method?.toUpperCase()} ${request.url}`;
  for (const name of Object.keys(FAKE_ROUTES)) {
    const match = new RegExp(`^${name.replace(/\{\w+\}/, '([^/]+)')}$`).exec(requestLine);
    // A literal route, such as /scans/ids, wins over one with a parameter.
    if (match && (name === requestLine || !(requestLine in FAKE_ROUTES))) {
      return { name, id: match[1] ?? '' };
    }
  }
  throw new Error(`The fake API has no route for ${requestLine}`);
}

/** Serves the API's routes from memory, as an axios adapter. */
export class FakeApi {
  readonly state = createFakeState();
  /** The route name of each request, in order. */
  readonly requestLog: string[] = [];
  /** The newest event socket. */
  socket: FakeSocket | null = null;
  readonly connection: ApiConnection = {
    baseUrl: '',
    httpAdapter: (request) => this.respond(request),
    createSocket: () => (this.socket = new FakeSocket()),
  };
  private readonly faultsByRoute = new Map<string, FaultName | null>();

  /** Sets or clears the fault of one route, such as "POST /chat", or of all routes. */
  setFault(fault: FaultName | null, routeName = ALL_ROUTES): void {
    this.faultsByRoute.set(routeName, fault);
  }

  private async respond(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { name, id } = matchRoute(request);
    const fault = this.faultsByRoute.get(name) ?? this.faultsByRoute.get(ALL_ROUTES) ?? null;
    const response = { config: request, headers: {}, statusText: '' };
    this.requestLog.push(name);
    try {
      const result = await applyFault(fault, request, () => this.runRoute(name, id, request));
      // axios parses the text, so the app never shares an object with `state`.
      return {
        ...response,
        status: result === undefined ? 204 : 200,
        data: JSON.stringify(result),
      };
    } catch (error) {
      if (!(error instanceof FakeHttpError)) {
        throw error;
      }
      const { status, code, message, fieldErrors } = error;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, request, null, {
        ...response,
        status,
        data: { code, message, fieldErrors },
      });
    }
  }

  private runRoute(name: string, id: string, request: InternalAxiosRequestConfig): unknown {
    const authorization = request.headers.Authorization;
    if (authorization && authorization !== `Bearer ${this.state.accessToken}`) {
      throw new FakeHttpError(401, 'unauthorized');
    }
    const body = typeof request.data === 'string' ? JSON.parse(request.data) : request.data;
    const query = request.params ?? {};
    return FAKE_ROUTES[name as keyof FakeRoutes]?.({
      state: this.state,
      body: body as never,
      id,
      query,
    });
  }
}

import type { FakeState } from './state';

export interface FakeRequest<Body> {
  state: FakeState;
  /** The parsed JSON, or the FormData of an upload. */
  body: Body;
  /** The value of the path's `{parameter}`. */
  id: string;
  query: Record<string, unknown>;
}

/** Keys have the form "POST /scans/{scan_id}/plan", as in the OpenAPI file. */
export type FakeRoutes = Record<string, (request: FakeRequest<never>) => unknown>;

export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(`The fake API answered ${status} ${code}`);
  }
}

export function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

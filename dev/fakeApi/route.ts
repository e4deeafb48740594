import type { paths } from '../../src/types/api.generated';
import type { FakeState } from './state';

export interface FakeRequest<Body> {
  state: FakeState;
  /** The parsed JSON, or the FormData of an upload. */
  body: Body;
  /** The value of the path's `{parameter}`. */
  id: string;
  query: Record<string, unknown>;
}

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

/** Each operation of the OpenAPI file: its name, such as "POST /chat", and its success body. */
type Operation = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends { responses: infer Responses }
      ? {
          name: `${Uppercase<Name>} ${Path}`;
          result: JsonBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>;
        }
      : never;
  }[Method];
}[keyof paths];

export type FakeRoutes = {
  [Route in Operation as Route['name']]?: (request: FakeRequest<never>) => Route['result'];
};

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

import type { AxiosInstance } from 'axios';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Fetches a list, newest first, up to its end or the first item that `isKnown` accepts. */
export async function fetchAllPages<Item>(
  http: AxiosInstance,
  path: string,
  parameters: Record<string, unknown> = {},
  isKnown: (item: Item) => boolean = () => false,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = (await http.get(path, { params: { ...parameters, cursor } })).data;
    const knownIndex = page.items.findIndex(isKnown);
    if (knownIndex !== -1) {
      return [...items, ...page.items.slice(0, knownIndex)];
    }
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

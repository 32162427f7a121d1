import type { ApiClient } from './api-client';

export async function listItemIds(client: ApiClient, path: string): Promise<string[]> {
  const { items } = await client.get(path);
  return items.map(({ id }: { id: string }) => id);
}

/** Follows `nextCursor` from `path` to the last page, and returns every item's id. */
export async function listAllIds(client: ApiClient, path: string): Promise<string[]> {
  const url = new URL(path, client.baseUrl);
  const ids: string[] = [];
  for (;;) {
    const { items, nextCursor } = await client.get(url.href);
    ids.push(...items.map((item: { id: string }) => item.id));
    if (!nextCursor) return ids;
    url.searchParams.set('cursor', nextCursor);
  }
}

import type { CreatePostInput, Post } from '@eloba/contract/posts';
import type { ApiClient } from './api-client';
import { createPhoto } from './media-files';
import type { TestServer } from './test-server';
import { uploadProcessedMedia } from './uploads';

export interface PostOptions extends Omit<CreatePostInput, 'mediaKeys'> {
  /** The photos or the video. The default is one small photo. */
  files?: Uint8Array[];
}

/** Uploads and processes the files, and returns the live post. */
export async function publishPost(
  server: Pick<TestServer, 'runQueuedJobs'>,
  author: ApiClient,
  { files, ...input }: PostOptions = {},
): Promise<Post> {
  const mediaKeys = [];
  for (const file of files ?? [await createPhoto({ width: 36, height: 64 })]) {
    mediaKeys.push(await uploadProcessedMedia(server, author, file));
  }
  let post: Post = await author.post('/posts', { ...input, mediaKeys });
  while (post.status === 'processing') {
    await server.runQueuedJobs();
    post = await author.get(`/posts/${post.id}`);
  }
  return post;
}

/** Returns the ids on the page at `path`. */
export async function listPostIds(client: ApiClient, path: string): Promise<string[]> {
  const { items } = await client.get(path);
  return items.map((post: Post) => post.id);
}

/** Follows `nextCursor` to the last page. `path` must have a query string. */
export async function listAllPostIds(client: ApiClient, path: string): Promise<string[]> {
  const ids: string[] = [];
  let cursor = '';
  do {
    const page = await client.get(`${path}&cursor=${cursor}`);
    ids.push(...page.items.map((post: Post) => post.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

import type { CreatePostInput, Post } from '@eloba/contract/posts';
import type { ApiClient } from './api-client';
import { waitUntilProcessed } from './jobs';
import { createPhoto } from './media-files';
import type { TestServer } from './test-server';
import { uploadProcessedMedia } from './uploads';

interface PostOptions extends Omit<CreatePostInput, 'mediaKeys'> {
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
  const post: Post = await author.post('/posts', { ...input, mediaKeys });
  if (post.status !== 'processing') return post;
  return waitUntilProcessed<Post>(server, () => author.get(`/posts/${post.id}`));
}

import type { Sound } from '@eloba/contract/sounds';
import type { ApiClient } from '@eloba/server/test/api-client';
import { createAudio } from '@eloba/server/test/media-files';
import type { TestServer } from '@eloba/server/test/test-server';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import type { Page } from '@playwright/test';
import { swipeScreen } from './swipe';

/** The post on screen. Its neighbours are hidden from the accessibility tree. */
export function getActivePost(page: Page) {
  return page.getByRole('article');
}

/** Flicks to the next post and waits for its `caption`. */
export async function swipeToPost(page: Page, caption: string) {
  await swipeScreen(page, { y: -300 });
  await getActivePost(page).filter({ hasText: caption }).waitFor();
}

/** Returns a live sound that a browser can play. It needs ffmpeg. */
export async function publishPlayableSound(
  server: Pick<TestServer, 'runQueuedJobs'>,
  owner: ApiClient,
  durationSec: number,
): Promise<Sound> {
  const audioKey = await uploadProcessedMedia(server, owner, await createAudio({ durationSec }));
  return owner.post('/sounds', { title: 'Sarı gəlin', audioKey });
}

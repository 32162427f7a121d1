import { createPhoto } from '@eloba/server/test/media-files';
import type { FileChooser, Page } from '@playwright/test';
import { getButton } from './controls';

/** Taps the button that opens a system picker, and picks `files` in it. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).tap(),
  ]);
  await chooser.setFiles(files);
}

export function toPickedFile(buffer: Buffer, name = 'photo.jpg', mimeType = 'image/jpeg') {
  return { name, mimeType, buffer };
}

/** Adds one photo per width, so that a test can tell the photos apart. */
export async function addPhotos(page: Page, widths: number[]) {
  const photos = await Promise.all(widths.map((width) => createPhoto({ width })));
  await pickFiles(
    page,
    'Photos',
    photos.map((photo) => toPickedFile(photo)),
  );
  await getButton(page, `Photo ${widths.length}`).waitFor();
}

/** Long-presses a photo until its drag preview appears, and drops it on another photo. */
export async function dragPhoto(page: Page, fromNumber: number, toNumber: number) {
  const images = page.locator('img');
  const imageCount = await images.count();
  await getButton(page, `Photo ${fromNumber}`).hover();
  await page.mouse.down();
  await images.nth(imageCount).waitFor();
  await getButton(page, `Photo ${toNumber}`).hover({ force: true });
  await page.mouse.up();
}

export async function addVideo(page: Page, video: Buffer) {
  await pickFiles(page, 'Video', toPickedFile(video, 'clip.mp4', 'video/mp4'));
  await getButton(page, 'Remove video').waitFor();
}

/** The upload screen opens the feed by itself only when the post is live. */
export function waitForPublication(page: Page) {
  return page.waitForURL('/', { timeout: 90_000 });
}

export async function publishDraft(page: Page) {
  await getButton(page, 'Post').tap();
  await waitForPublication(page);
}

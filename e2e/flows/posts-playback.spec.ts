import { randomUUID } from 'node:crypto';
import { posts } from '@eloba/server/modules/posts/posts.tables';
import { createPhoto, createVideo, skipsFfmpegTests } from '@eloba/server/test/media-files';
import { publishPost } from '@eloba/server/test/posts';
import type { Page } from '@playwright/test';
import { getActivePost, publishPlayableSound, swipeToPost } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { swipeScreen } from '../support/swipe';

const RAIL_BUTTON_NAMES = [/^Like/, /^Comments/, /^Share/, /^Save post/];

/** Opens the feed with every audio element recorded, since those are outside the document. */
async function openObservedFeed(openApp, member, preferences = {}): Promise<Page> {
  const page: Page = await openApp(member, '/favicon.ico');
  await page.addInitScript((value) => {
    sessionStorage.preferences ??= JSON.stringify({ version: 1, value });
    window.audioElements = [];
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        window.audioElements.push(this);
      }
    };
  }, preferences);
  await page.goto('/');
  await getActivePost(page).waitFor();
  return page;
}

function listPlayers(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('video'), ...window.audioElements]
      .filter((element) => element.src)
      .map(({ localName, paused, muted, played, currentTime }) => ({
        type: localName,
        isAudible: !paused && !muted,
        positionSec: Math.round(currentTime),
        playedFromSec: played.length > 0 ? Math.round(played.start(0)) : null,
      })),
  );
}

function expectAudiblePlayers(page: Page, expected: object[]) {
  return expect
    .poll(async () => (await listPlayers(page)).filter((player) => player.isAudible))
    .toMatchObject(expected);
}

test('a two-photo slideshow shows dots 0, 1, 0 at 0, 4.5 and 9 s, and a long press pauses it', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  await publishPost(server, member, { files: [await createPhoto(), await createPhoto()] });
  // Data saver keeps the slideshow paused until the test controls the clock.
  const page = await openObservedFeed(openApp, member, { isDataSaverOn: true });
  await page.clock.install();
  await page.reload();
  await page.getByRole('button', { name: 'Play' }).hover();
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.mouse.click(180, 300);
  const expectPhotoAfter = async (elapsedMs: number, position: number) => {
    await page.clock.runFor(elapsedMs);
    await expect(page.getByRole('img', { name: `Photo ${position} of 2` })).toBeVisible();
  };
  await expectPhotoAfter(260, 1);
  await page.getByRole('button', { name: 'Pause' }).waitFor();

  await expectPhotoAfter(4400, 1);
  await expectPhotoAfter(300, 2);
  await expectPhotoAfter(4200, 2);
  await expectPhotoAfter(300, 1);

  await page.mouse.down();
  await expectPhotoAfter(500, 1);
  await expectPhotoAfter(5000, 1);
});

test('a horizontal swipe shows the next photo', async ({ openApp, server }) => {
  const member = await server.createMember();
  await publishPost(server, member, { files: Array(3).fill(await createPhoto()) });
  const page = await openObservedFeed(openApp, member, { isDataSaverOn: true });
  await page.locator('img[src*="image.webp"]').waitFor();
  await swipeScreen(page, { x: -170, durationMs: 100 });
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeVisible();
});

test.describe('with audio and video', () => {
  test.skip(skipsFfmpegTests, 'ffmpeg is not installed.');

  /** Publishes, from the top of the feed: a video, a photo with a sound, and a silent photo. */
  async function createMixedFeed(server) {
    const member = await server.createMember();
    const sound = await publishPlayableSound(server, member, 4);
    await publishPost(server, member, { caption: 'Silent photo' });
    await publishPost(server, member, {
      caption: 'Photo with sound',
      soundId: sound.id,
      soundStartSec: 2,
    });
    await publishPost(server, member, {
      caption: 'Video '.repeat(40),
      files: [await createVideo()],
    });
    return member;
  }

  test('the rail has the same coordinates on a video, a photo with sound and a silent one', async ({
    openApp,
    server,
  }) => {
    const page = await openApp(await createMixedFeed(server));
    const measureRail = async () => {
      await expect.poll(async () => (await getActivePost(page).boundingBox()).y).toBe(0);
      return Promise.all(
        RAIL_BUTTON_NAMES.map((name) => page.getByRole('button', { name }).boundingBox()),
      );
    };
    const expectedBoxes = await measureRail();
    await swipeToPost(page, 'Photo with sound');
    expect(await measureRail()).toEqual(expectedBoxes);
    await swipeToPost(page, 'Silent photo');
    expect(await measureRail()).toEqual(expectedBoxes);
    await expect(page.getByRole('button', { name: /^(Sound|Mute)/ })).toHaveCount(0);
  });

  test('only the post on screen is audible, and its sound starts at the trim point', async ({
    openApp,
    server,
  }) => {
    const page = await openObservedFeed(openApp, await createMixedFeed(server));
    await expectAudiblePlayers(page, [{ type: 'video', playedFromSec: 0 }]);
    await swipeToPost(page, 'Photo with sound');
    await expectAudiblePlayers(page, [{ type: 'audio', playedFromSec: 2 }]);
    await page.evaluate(
      () => new Promise((resolve) => window.audioElements[0].addEventListener('ended', resolve)),
    );
    await expectAudiblePlayers(page, [{ type: 'audio', playedFromSec: 2 }]);
    await swipeToPost(page, 'Silent photo');
    await expectAudiblePlayers(page, []);
  });

  test('the scrubber seeks a video and its added sound, and leaving the post rewinds both', async ({
    openApp,
    server,
  }) => {
    const member = await server.createMember();
    const sound = await publishPlayableSound(server, member, 20);
    await publishPost(server, member, { caption: 'Next' });
    await publishPost(server, member, {
      files: [await createVideo({ durationSec: 60, size: '36x64', frameRate: 1, hasAudio: false })],
      soundId: sound.id,
      soundStartSec: 2,
    });
    const page = await openObservedFeed(openApp, member);
    await expectAudiblePlayers(page, [{ type: 'audio' }]);
    await page.getByRole('button', { name: 'Pause' }).tap();
    await expectAudiblePlayers(page, []);
    const listPositions = async () => (await listPlayers(page)).map((player) => player.positionSec);

    const { x, y, width } = await page
      .getByRole('slider', { name: 'Video position' })
      .boundingBox();
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 20, { steps: 4 });
    // This vertical distance would change the post if the pager received the drag.
    await page.mouse.move(x + width * 0.75, y - 600, { steps: 4 });
    await page.mouse.up();
    await expect.poll(listPositions).toEqual([45, 11]);

    await swipeToPost(page, 'Next');
    await expect.poll(listPositions).toEqual([0, 2]);
  });

  test('another screen silences the feed until it is closed', async ({ openApp, server }) => {
    const page = await openObservedFeed(openApp, await createMixedFeed(server));
    await expectAudiblePlayers(page, [{ type: 'video' }]);
    await page.getByRole('tab', { name: 'More' }).tap();
    await expectAudiblePlayers(page, []);
    await page.getByRole('tab', { name: 'Feed' }).tap();
    await expectAudiblePlayers(page, [{ type: 'video' }]);
  });

  test('the disc spins unless motion is reduced', async ({ openApp, server }) => {
    const page = await openObservedFeed(openApp, await createMixedFeed(server));
    const disc = page.getByRole('button', { name: /^Sound/ }).locator('> div');
    await expect(disc).toHaveAttribute('style', /rotate\([1-9]/);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    await expectAudiblePlayers(page, [{ type: 'video', playedFromSec: 0 }]);
    await expect(disc).toHaveAttribute('style', /rotate\(0deg/);
  });

  test('mute is remembered after a restart', async ({ openApp, server }) => {
    const page = await openObservedFeed(openApp, await createMixedFeed(server));
    await page.getByRole('button', { name: 'Mute' }).tap();
    await page.getByRole('button', { name: 'Unmute' }).waitFor();
    await page.reload();
    await expect
      .poll(() => listPlayers(page))
      .toMatchObject([{ type: 'video', isAudible: false, playedFromSec: 0 }]);
  });

  test('data saver loads no player until the post is tapped', async ({ openApp, server }) => {
    const page = await openObservedFeed(openApp, await createMixedFeed(server), {
      isDataSaverOn: true,
    });
    expect(await listPlayers(page)).toEqual([]);
    await page.getByRole('button', { name: 'Play' }).tap();
    await expect.poll(() => listPlayers(page)).toMatchObject([{ type: 'video', isAudible: true }]);
  });

  test('100 swiped videos mount at most three players', async ({ openApp, server }) => {
    test.slow();
    const member = await server.createMember();
    await publishPost(server, member, {
      caption: 'Clip 0',
      files: [await createVideo({ hasAudio: false, size: '36x64' })],
    });
    const [row] = await server.context.db.select().from(posts);
    const captions = Array.from({ length: 100 }, (_, index) => `Clip ${index + 1}`);
    await server.context.db.insert(posts).values(
      captions.map((caption, index) => ({
        ...row,
        id: randomUUID(),
        caption,
        createdAt: new Date(row.createdAt.getTime() - index - 1),
      })),
    );

    const page = await openApp(member);
    await getActivePost(page).waitFor();
    const playerCounts = [];
    for (const caption of captions) {
      await swipeToPost(page, caption);
      playerCounts.push(await page.locator('video').count());
    }
    expect(Math.max(...playerCounts)).toBe(3);
  });
});

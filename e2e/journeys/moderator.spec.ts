import { createDirectThread, sendMessage } from '@eloba/server/test/chats';
import { createJob, createListing } from '@eloba/server/test/listings';
import { createAudio, createVideo, skipsFfmpegTests } from '@eloba/server/test/media-files';
import { createReport, reportListing } from '@eloba/server/test/moderation';
import { createMembers } from '@eloba/server/test/people';
import { publishPost } from '@eloba/server/test/posts';
import type { TestServer } from '@eloba/server/test/test-server';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import type { Locator, Page } from '@playwright/test';
import { expectText, getButton, submitDialog, tapButton, tapTab } from '../support/controls';
import { expect, test } from '../support/fixtures';

const VIDEO_REPORT_COUNT = 4;

/** A pending job, a held listing, a reported video and a reported voice note, in that order. */
async function seedQueue(server: TestServer) {
  await createJob(await server.createMember({ displayName: 'Aysel' }));
  const offender = await server.createMember({ displayName: 'Quick Start' });
  const flat = await createListing(offender, { description: 'Send the deposit before viewing.' });
  await reportListing(server, flat.id);

  const post = await publishPost(server, offender, { files: [await createVideo()] });
  for (const reporter of await createMembers(server, VIDEO_REPORT_COUNT)) {
    await createReport(reporter, 'post', post.id, { category: 'spam', reason: 'An advert.' });
  }

  const recipient = await server.createMember();
  const threadId = await createDirectThread(offender, recipient);
  const audioKey = await uploadProcessedMedia(
    server,
    offender,
    await createAudio({ durationSec: 30 }),
  );
  const voiceNote = await sendMessage(offender, threadId, audioKey, { type: 'voice' });
  await createReport(recipient, 'message', voiceNote.id, { category: 'harassment', reason: '' });
}

const tapFirstButton = (page: Page, name: string) => getButton(page, name).first().tap();

async function submitReason(page: Page, action: string, reason: string) {
  await page.getByLabel('Reason').fill(reason);
  await submitDialog(page, action);
}

/** Taps `button` and waits until the position of the player that it starts has advanced. */
async function startPlayback(button: Locator) {
  const player = await button.page().evaluateHandle(() => {
    const result = { element: new Audio() };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      result.element = this;
      return play.call(this);
    };
    return result;
  });
  await button.tap();
  await expect.poll(() => player.evaluate(({ element }) => element.currentTime)).toBeGreaterThan(0);
}

test.skip(skipsFfmpegTests, 'Needs ffmpeg.');

test('a moderator clears the queue', async ({ openApp, server }) => {
  await seedQueue(server);
  const page = await openApp(await server.createMember({ role: 'moderator' }));
  await tapTab(page, 'More');
  await tapButton(page, /^Moderation Queue.* 5$/);

  await test.step('approves the job and rejects the scam', async () => {
    await tapFirstButton(page, 'Approve');
    await expect(page.getByText('Cook for a family restaurant')).toBeHidden();
    await expectText(page, 'Asks for money before a viewing');
    await tapFirstButton(page, 'Reject');
    await submitReason(page, 'Reject listing', 'No deposits before a viewing.');
    await expectText(page, 'No listings to check');
  });

  await test.step('reads all reports of the video, plays it and removes it', async () => {
    await tapTab(page, 'Reports (2)');
    await tapButton(page, 'All reports');
    const reportsSheet = page.getByRole('dialog', { name: 'All reports' });
    await expect(reportsSheet.getByText('An advert.')).toHaveCount(VIDEO_REPORT_COUNT);
    await startPlayback(reportsSheet.getByRole('button', { name: 'Open file 1' }));
    await tapButton(page, 'Close');
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await submitDialog(page, 'Close');
    await tapFirstButton(page, 'Remove');
    await submitReason(page, 'Remove content', 'Advertising.');
    await expect(page.getByText('An advert.')).toHaveCount(0);
  });

  await test.step('listens to the voice note and bans its sender', async () => {
    await startPlayback(page.getByRole('button', { name: 'Play Reported file' }));
    await tapButton(page, 'Stop Reported file');
    await tapButton(page, 'Ban Quick Start');
    await submitReason(page, 'Ban member', 'Threats.');
    await expectText(page, 'No open reports');
  });

  await test.step('unbans the member, and finds every reason in the log', async () => {
    await tapTab(page, 'Bans');
    await tapButton(page, 'Unban');
    await submitDialog(page, 'Unban');
    await expectText(page, 'Nobody is banned');
    await tapTab(page, 'Log');
    await expect(page.getByText(/^Reason: /)).toContainText(['Threats.', 'Advertising.']);
  });
});

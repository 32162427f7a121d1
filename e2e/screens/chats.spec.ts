import { renderArtwork } from '@eloba/dev/seed/artwork';
import { seedChats } from '@eloba/dev/seed/chats';
import { seedGroups } from '@eloba/dev/seed/groups';
import { createSeedContext } from '@eloba/dev/seed/seed-context';
import { appendMessage } from '@eloba/server/modules/chats/messages.append';
import { createDirectThread, sendMessage } from '@eloba/server/test/chats';
import { createListing } from '@eloba/server/test/listings';
import { publishPost } from '@eloba/server/test/posts';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import { tapExactButton } from '../support/controls';
import { test } from '../support/tour';

test('chats of an active member', async ({ server, openApp, t, captureScreen }) => {
  const seed = await createSeedContext(server);
  await seedGroups(seed);
  await seedChats(seed);
  const page = await openApp(seed.members.aysel, '/chats');
  const captureSheet = async (buttonName: string | RegExp, name: string) => {
    await tapExactButton(page, buttonName);
    await captureScreen(page, name);
    await tapExactButton(page, t('common.close'));
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  };

  await page.getByText('Novruz süfrəsi').waitFor();
  await captureScreen(page, 'chats-01-list');
  await tapExactButton(page, /^Rəşad Əliyev/);
  await page.getByRole('log').getByText('Şənbə günü').waitFor();
  await captureScreen(page, 'chats-02-thread');
  await captureSheet(t('chats.openPhoto'), 'chats-03-photo');
  await captureSheet(t('common.moreActions'), 'chats-04-menu');
  await captureSheet(t('chats.attach.title'), 'chats-05-attach');
  await tapExactButton(page, t('common.back'));
  await tapExactButton(page, /^Fərid/);
  await captureScreen(page, 'chats-06-request');
  await tapExactButton(page, t('common.back'));

  await tapExactButton(page, /^Novruz/);
  await page.getByRole('log').getByText('Köməyə gələrəm').tap();
  await captureScreen(page, 'chats-07-message-actions');
  await tapExactButton(page, t('chats.reply'));
  await captureScreen(page, 'chats-08-group-reply');
  await tapExactButton(page, /^Novruz/);
  await captureScreen(page, 'chats-09-group-info');
  await captureSheet(t('chats.group.details'), 'chats-10-group-form');
  await captureSheet(/: Leyla Hüseynova$/, 'chats-11-member-actions');
  await tapExactButton(page, new RegExp(t('chats.group.addMembers')));
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'chats-19-add-members');

  const { rashad } = seed.members;
  for (const scene of ['baku', 'mountains', 'sea', 'novruz', 'berlin'] as const) {
    const photo = await renderArtwork(scene, { width: 320, height: 320 });
    const key = await uploadProcessedMedia(server, rashad, photo);
    await sendMessage(rashad, rashad.account.homeCityId, key, { type: 'image' });
  }
  await page.goto(`/chats/${rashad.account.homeCityId}`);
  await page.getByRole('log').getByText('+1').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chats-20-city-thread');
  await tapExactButton(page, t('chats.openPhoto'));
  await captureScreen(page, 'chats-20-photo-viewer');

  await page.goto('/chats/new-group');
  await page.getByRole('checkbox', { name: 'Leyla' }).tap();
  await captureScreen(page, 'chats-12-new-group');
});

test('chats of a new member', async ({ server, openApp, t, captureScreen }) => {
  const member = await server.createMember({ displayName: 'Aysel Məmmədova' });
  const peer = await server.createMember({ displayName: 'Məhəmmədəli Hacıbəyli-Qarayev' });
  const page = await openApp(member, '/chats', { permissions: ['microphone'] });
  await page.getByText(t('chats.empty.title')).waitFor();
  await captureScreen(page, 'chats-13-empty');

  await page.getByLabel(t('chats.searchChats')).fill('Qarayev');
  await page.getByText(peer.account.displayName).waitFor();
  await captureScreen(page, 'chats-21-search');
  const threadId = await createDirectThread(member, peer);
  await tapExactButton(page, t('chats.newChat'));
  await captureScreen(page, 'chats-14-new-chat');
  await tapExactButton(page, /Məhəmmədəli/);
  await page.getByText(t('chats.noMessagesHint')).waitFor();
  await captureScreen(page, 'chats-15-empty-thread');

  const post = await publishPost(server, peer, { caption: 'İçərişəhərdə axşam gəzintisi' });
  const listing = await createListing(peer);
  await page.goto(`/posts/${post.id}`);
  await tapExactButton(page, t('common.share'));
  await captureScreen(page, 'chats-16-share');
  await page.getByRole('checkbox', { name: 'Məhəmmədəli' }).tap();
  await captureScreen(page, 'chats-17-share-selected');
  await tapExactButton(page, t('chats.share.send', { total: 1 }));
  await page.getByText(t('chats.status.sent')).waitFor();

  await page.goto(`/chats/${threadId}`);
  await page.getByText(post.caption).waitFor();
  await sendMessage(peer, threadId, listing.id, { type: 'listing' });
  const call = { mode: 'video', outcome: 'missed', durationSec: 0 } as const;
  await appendMessage(server.context, {
    threadId,
    senderId: peer.id,
    clientId: 'call',
    type: 'call',
    call,
  });
  await page.getByText(listing.title).waitFor();
  await page.getByText(t('chats.call.missed')).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: t('chats.message') }).fill('Metrodayam: www.example.com');
  await tapExactButton(page, t('chats.send'));
  await tapExactButton(page, t('chats.voice.record'));
  await captureScreen(page, 'chats-18-cards-offline-recording');
});

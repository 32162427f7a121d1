import { seedModeration } from '@eloba/dev/seed/moderation';
import { createSeedContext } from '@eloba/dev/seed/seed-context';
import { test } from '../support/tour';

test('moderation queue', async ({ openApp, server, t, captureScreen }) => {
  const seed = await createSeedContext(server);
  const page = await openApp(seed.members.moderator, '/admin/queue');
  const getButton = (name) => page.getByRole('button', { name, exact: true }).first();
  const captureTab = async (tab, text, name) => {
    await page.getByRole('tab', { name: t(`moderation.tabs.${tab}.title`) }).tap();
    await page.getByText(text).first().waitFor();
    await captureScreen(page, `moderation-${name}`);
  };

  await captureTab('reports', t('moderation.tabs.reports.empty'), '1-empty');
  await seedModeration(seed);
  await captureTab('listings', 'Barista', '2-listings');
  await getButton(t('moderation.reject.button')).tap();
  await captureScreen(page, 'moderation-3-reason');
  await getButton(t('common.close')).tap();
  await getButton(t('moderation.approve')).tap();
  await page.getByText('Barista').waitFor({ state: 'hidden' });
  await captureScreen(page, 'moderation-4-scam-signs');
  await captureTab('bans', 'Crypto Bonus 24', '5-bans');
  await seed.members.moderator.put('/rates', { base: 'USD', rate: 1.7 });
  await captureTab('log', 'Barista', '6-log');
  await captureTab('reports', 'Luxury loft', '7-reports');
  await page.getByText(t('moderation.targets.user'), { exact: true }).scrollIntoViewIfNeeded();
  await getButton(t('moderation.openFile', { position: 1 })).tap();
  await captureScreen(page, 'moderation-8-media');
});

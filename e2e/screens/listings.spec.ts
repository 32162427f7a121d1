import { seedListings } from '@eloba/dev/seed/listings';
import { createSeedContext } from '@eloba/dev/seed/seed-context';
import { createListing } from '@eloba/server/test/listings';
import { test } from '../support/tour';

test('marketplace and my listings', async ({ openApp, server, t, captureScreen }) => {
  const seed = await createSeedContext(server);
  await seedListings(seed);
  await createListing(seed.members.tural, {
    title: 'Cheap loft',
    description: 'Send the deposit before viewing.',
  });
  const page = await openApp(seed.members.aysel, '/marketplace');
  const tapButton = (name) => page.getByRole('button', { name }).first().tap();
  const tapTab = (key) => page.getByRole('tab', { name: t(key), exact: true }).tap();
  const closeSheet = () => page.getByRole('button', { name: t('common.close'), exact: true }).tap();
  const captureWith = async (text, name) => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await captureScreen(page, `listings-${name}`);
  };

  await captureWith('Designer for a tea brand', '01-jobs');
  await tapButton('Azərbaycan dili müəllimi');
  await tapButton(t('listings.apply.open'));
  await captureWith(t('listings.apply.send'), '02-apply');
  await closeSheet();
  await tapButton(t('common.back'));

  await tapTab('listings.kinds.classified');
  await captureWith('City bicycle', '03-classifieds');
  await tapTab('listings.kinds.housing');
  await tapButton(t('listings.filter.title'));
  await captureWith(t('listings.filter.apply'), '04-filters');
  await closeSheet();
  await tapButton('Two-room flat');
  await captureWith('quiet courtyard', '05-housing');
  await tapButton(t('common.share'));
  await captureWith(t('chats.share.otherApps'), '05-share');
  await closeSheet();
  await tapButton(t('common.back'));
  await tapButton('Cheap loft');
  await captureWith(t('listings.scam.depositBeforeViewing.title'), '06-scam-warning');
  await tapButton(t('common.report'));
  await captureWith(t('moderation.report.send'), '07-report');
  await closeSheet();
  await tapButton(t('common.back'));

  await tapButton(t('common.menu.listings.title'));
  await captureWith('Weekend helper', '08-mine');
  await tapButton(t('common.moreActions'));
  await captureWith(t('listings.markAs.filled'), '09-actions');
  await closeSheet();
  await tapButton(t('listings.applicantCount', { total: 2 }));
  await captureWith('very good qutab', '10-applicants');
  await tapButton(t('common.back'));
  await tapTab('listings.mine.saved.tab');
  await captureWith('Two-room flat', '11-saved');
  await tapTab('listings.mine.applied.tab');
  await captureWith('Lankaran tea', '12-applied');
});

test('empty marketplace and the editor', async ({ openApp, server, t, captureScreen }) => {
  const page = await openApp(await server.createMember(), '/marketplace');
  await page.getByText(t('listings.empty.job')).waitFor();
  await captureScreen(page, 'listings-13-empty');
  await page.getByRole('button', { name: t('common.menu.listings.title') }).tap();
  await page.getByText(t('listings.mine.posted.empty')).waitFor();
  await captureScreen(page, 'listings-14-mine-empty');
  await page.getByRole('button', { name: t('listings.postFirst') }).tap();
  await captureScreen(page, 'listings-15-job-editor');
  await page.getByRole('tab', { name: t('listings.kinds.housing') }).tap();
  await page.getByRole('button', { name: t('listings.editor.publish') }).tap();
  await captureScreen(page, 'listings-16-editor-errors');
  await page.getByText(t('listings.registration.unknown')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'listings-17-housing-fields');
});

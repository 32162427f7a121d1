import { seedEvents } from '@eloba/dev/seed/events';
import { seedGroups } from '@eloba/dev/seed/groups';
import { createSeedContext } from '@eloba/dev/seed/seed-context';
import { test } from '../support/tour';

test('events', async ({ openApp, server, t, captureScreen }) => {
  const seed = await createSeedContext(server);
  const { aysel } = seed.members;
  const page = await openApp(aysel, '/events');
  const tapButton = (key) =>
    page
      .getByRole('button', { name: t(key), exact: true })
      .last()
      .tap();
  const openEvent = (name) => page.getByRole('button', { name }).tap();

  await page.getByText(t('events.emptyTitle')).waitFor();
  await captureScreen(page, 'events-01-list-empty');
  await seedGroups(seed);
  await seedEvents(seed);
  await page.reload();
  await page.getByText('Muğam').waitFor();
  await captureScreen(page, 'events-02-list');
  await openEvent('Muğam');
  await captureScreen(page, 'events-03-going');
  await tapButton('common.back');

  await openEvent('Tea and backgammon');
  await tapButton('events.notGoing');
  await page.getByText(t('events.releaseSeatTitle')).waitFor();
  await tapButton('events.notGoing');
  await tapButton('events.going');
  await page.getByText(t('events.waitlistHint')).waitFor();
  await captureScreen(page, 'events-04-waitlist');
  await tapButton('events.seeAttendees');
  await page.getByText('Tural Məmmədov').waitFor();
  await captureScreen(page, 'events-05-attendees');
  await tapButton('common.back');
  await tapButton('common.moreActions');
  await captureScreen(page, 'events-06-menu');
  await tapButton('events.cancel');
  await page.getByText(t('events.cancelTitle')).waitFor();
  await page.getByRole('button', { name: t('events.edit') }).waitFor({ state: 'hidden' });
  await tapButton('events.cancel');
  await page.getByText(t('events.errors.event_cancelled')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-07-cancelled');

  const { items } = await aysel.get('/events');
  await page.goto(`/events/${items.find(({ city }) => city.name === 'Baku').id}`);
  await page.getByText(t('events.noLimit')).waitFor();
  await captureScreen(page, 'events-08-other-zone');

  await page.goto(`/events/new?groupId=${aysel.account.homeCityId}`);
  await tapButton('events.form.publish');
  await captureScreen(page, 'events-09-form');
  await page.getByRole('switch').tap();
  await page.getByText(t('events.form.discard')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-10-form-end');
});

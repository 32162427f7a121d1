import { createEvent } from '@eloba/server/test/events';
import { expect, test } from '../support/fixtures';

test('a third attendee is waitlisted, then promoted and notified', async ({ openApp, server }) => {
  const { path } = await createEvent(server, { capacity: 2 });
  async function answerGoing(expectedStatus: string) {
    const page = await openApp(await server.createMember(), path);
    await page.getByRole('button', { name: 'Going', exact: true }).tap();
    await expect(page.getByText(expectedStatus)).toBeVisible();
    return page;
  }

  const firstPage = await answerGoing('You are going');
  await answerGoing('You are going');
  const thirdPage = await answerGoing('No. 1 on the waitlist');

  await firstPage.getByRole('button', { name: 'Not going' }).tap();
  await firstPage.getByRole('dialog').getByRole('button', { name: 'Not going' }).tap();
  await expect(firstPage.getByText('you will join the waitlist')).toBeVisible();

  await expect(thirdPage.getByText('You are going', { exact: true })).toBeVisible();
  await expect(thirdPage.getByText('2 of 2 going')).toBeVisible();
  await thirdPage.goto('/notifications');
  await expect(thirdPage.getByText('A seat opened up: you are going')).toBeVisible();
});

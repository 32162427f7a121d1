import { approveListing, rejectListing } from '@eloba/server/test/listings';
import { getMessageLog, sendText } from '../support/chats';
import { expectText, pickDateTime, submitDialog, tapButton, tapTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { fillListing, submitJob } from '../support/listings';

test('a restaurant owner hires a cook and offers a room', async ({ openApp, server }) => {
  const moderator = await server.createMember({ role: 'moderator' });
  const owner = await server.createMember({ displayName: 'Aysel' });
  const getJob = async () => (await owner.get('/me/listings')).items[0];
  const page = await openApp(owner);
  const cookPage = await openApp(await server.createMember({ displayName: 'Tural' }));

  await test.step('posts a job and corrects it after a rejection', async () => {
    await tapTab(page, 'Marketplace');
    await submitJob(page, 'Pastry cook');
    await rejectListing(moderator, await getJob(), 'Name the restaurant.');
    await expectText(page, /^Name the restaurant/);
    await tapButton(page, 'Edit');
    await page.getByLabel('Business name').fill('Nar Bağı');
    await tapButton(page, 'Send for review');
    await expectText(page, 'Hidden until a moderator checks it');
    await approveListing(moderator, await getJob());
    await expectText(page, /^Live$/);
    await tapButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Pastry cook' })).toBeVisible();
  });

  await test.step('a cook adds a CV while applying, and keeps the note', async () => {
    await tapTab(cookPage, 'Marketplace');
    await tapButton(cookPage, 'Pastry cook');
    await tapButton(cookPage, 'Apply');
    await cookPage.getByLabel('Note').fill('I can start on Monday.');
    await tapButton(cookPage, 'Add CV to your profile');
    await cookPage.getByLabel('Skills').fill('Pakhlava');
    await cookPage.getByLabel('CV link').fill('example.com/cv');
    await tapButton(cookPage, /^Save$/);
    await expect(cookPage.getByRole('dialog').getByText('Pakhlava')).toBeVisible();
    await expect(cookPage.getByLabel('Note')).toHaveValue('I can start on Monday.');
    await tapButton(cookPage, 'Send application');
    await expect(cookPage.getByRole('button', { name: 'You have applied' })).toBeDisabled();
  });

  await test.step('opens the application from the inbox and replies', async () => {
    await tapTab(page, 'Feed');
    await tapButton(page, 'Notifications, unread: 1');
    await tapButton(page, 'Unread, New applicant');
    await expectText(page, 'I can start on Monday.');
    await expect(page.getByRole('button', { name: 'CV' })).toBeVisible();
    await tapButton(page, 'Reply in chat');
    await sendText(page, 'Come by at ten.');

    await tapButton(cookPage, 'Back');
    await tapTab(cookPage, 'Chats, unread: 1');
    await tapButton(cookPage, /Aysel \d\d:\d\d Come by at ten/);
    await expect(getMessageLog(cookPage).getByText('Pastry cook')).toBeVisible();
  });

  await test.step('marks the job as filled', async () => {
    await getMessageLog(page).getByText('Pastry cook').tap();
    await page.getByRole('button', { name: 'Applicants (1)' }).waitFor();
    await tapButton(page, 'More actions');
    await tapButton(page, 'Mark as filled');
    await expectText(page, 'Nobody else can apply');
    await submitDialog(page, 'Mark as filled');
    await expectText(page, /^Filled$/);
  });

  await test.step('goes back through the same screens', async () => {
    for (const text of ['Come by at ten.', 'Reply in chat', 'New applicant', 'Trending']) {
      await tapButton(page, 'Back');
      await expectText(page, text);
    }
  });

  await test.step('offers the room above the restaurant from a later date', async () => {
    await tapTab(page, 'Marketplace');
    await expectText(page, 'No jobs yet');
    await tapTab(page, 'Housing');
    await tapButton(page, 'New listing');
    await fillListing(page, 'Room for staff', 'Flatshare');
    await pickDateTime(page, 'Available from', '2077-03-01');
    await tapButton(page, 'Publish');
    await expectText(page, /^From (1 March|March 1,) 2077/);
  });
});

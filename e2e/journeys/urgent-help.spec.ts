import { getMessageLog, sendText } from '../support/chats';
import { expectText, openBanner, submitDialog, tapButton, tapTab } from '../support/controls';
import { captureExternalUrl } from '../support/external-url';
import { expect, test } from '../support/fixtures';

const REQUEST_TEXT = 'My passport was stolen and I need an interpreter at the police station.';
const PHONE_NUMBER = '+49 30 23125 017';

test('a member asks for urgent help and gets it', async ({ openApp, server }) => {
  const helperPage = await openApp(await server.createMember({ displayName: 'Rəşad' }));
  const page = await openApp(await server.createMember({ displayName: 'Sevinc' }));

  await test.step('sees the emergency number, then sends a critical request', async () => {
    await tapTab(page, 'More');
    await tapButton(page, 'Help Requests');
    await tapButton(page, 'Ask for help');
    await expect(page.getByRole('button', { name: /112/ }).first()).toBeInViewport();
    await page.getByLabel('What do you need?').fill(REQUEST_TEXT);
    for (const name of ['Critical', 'Legal', 'Phone or other']) {
      await page.getByRole('radio', { name }).tap();
    }
    await page.getByRole('textbox', { name: 'Contact details' }).fill(PHONE_NUMBER);
    await tapButton(page, 'Send request');
    await expectText(page, 'No offers of help');
  });

  await test.step('a neighbour opens the alert and offers help', async () => {
    await openBanner(helperPage, 'Urgent help needed in Berlin');
    await expectText(helperPage, REQUEST_TEXT);
    await expect(helperPage.getByText(PHONE_NUMBER)).toHaveCount(0);
    await tapButton(helperPage, 'Offer help');
    await sendText(helperPage, 'I can be there in 20 minutes.');
    await tapButton(helperPage, 'Back');
    await expectText(helperPage, PHONE_NUMBER);
  });

  await test.step('reads the offer and resolves the request', async () => {
    await tapButton(page, 'Chat with Rəşad');
    await expect(getMessageLog(page).getByText('in 20 minutes')).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'Resolve');
    await submitDialog(page, 'Close request');
    await expectText(helperPage, 'This request is closed');
    await expect(helperPage.getByText(PHONE_NUMBER)).toHaveCount(0);
    await tapButton(page, 'Back');
    await expect(page.getByRole('button', { name: REQUEST_TEXT })).toContainText('Resolved');
  });

  await test.step('calls the embassy about the passport', async () => {
    await tapButton(page, 'Emergency card');
    await tapButton(page, /Embassy/);
    await expectText(page, 'Working hours');
    const callButton = page.getByRole('button', { name: /^Call/ }).first();
    expect(await captureExternalUrl(callButton)).toMatch(/^tel:\+49/);
  });
});

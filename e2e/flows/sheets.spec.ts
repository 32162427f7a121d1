import { createListing } from '@eloba/server/test/listings';
import { submitDialog, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a sheet reopens after a tap on its backdrop, with motion: ${reducedMotion}`, async ({
    openApp,
    server,
  }) => {
    const page = await openApp(await server.createMember(), '/settings');
    await page.emulateMedia({ reducedMotion });
    await page.reload();
    const option = page.getByRole('radio', { name: 'Русский' });
    await tapButton(page, 'Language');
    await expect(option).toBeInViewport({ ratio: 1 });
    await page.getByRole('button', { name: 'Hide panel' }).tap({ position: { x: 200, y: 100 } });
    await expect(option).toBeHidden();

    await tapButton(page, 'Language');
    await expect(option).toBeInViewport();
  });
}

test('a report keeps its text when its sheet is closed', async ({ openApp, server }) => {
  const { id } = await createListing(await server.createMember());
  const page = await openApp(await server.createMember(), `/listings/${id}`);
  await tapButton(page, 'Report');
  await page.getByLabel('Details').fill('The photos are stolen.');
  await submitDialog(page, 'Close');

  await tapButton(page, 'Report');
  await expect(page.getByLabel('Details')).toHaveValue('The photos are stolen.');
});

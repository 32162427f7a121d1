import { tapButton } from '../support/controls';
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

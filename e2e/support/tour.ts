import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { listSeriousViolations } from './accessibility';
import { test as baseTest, expect } from './fixtures';
import { listLayoutDefects } from './layout-defects';
import { REPOSITORY_ROOT, SCREENSHOT_DIRECTORY } from './paths';
import { waitUntilSettled } from './settled-page';
import { TOUR_VARIANTS } from './tour-variants';

export { expect };

// A screen, sheet or dialog gives no event when it has opened and loaded.
const OPENING_DELAY_MS = 450;

const LOCALES_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile/locales');
const LOCALE_AREAS = readdirSync(path.join(LOCALES_DIRECTORY, 'en'))
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.parse(fileName).name);

function createTranslator(language: string) {
  const translation = {};
  for (const area of LOCALE_AREAS) {
    const filePath = path.join(LOCALES_DIRECTORY, language, `${area}.json`);
    translation[area] = JSON.parse(readFileSync(filePath, 'utf8'));
  }
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}

interface TourFixtures {
  /** Translates a key into the language of this run. */
  t(key: string, values?: object): string;
  /** Saves a screenshot in each selected variant, and fails on accessibility or layout defects. */
  captureScreen(page: Page, name: string): Promise<void>;
}

export const test = baseTest.extend<TourFixtures>({
  async t({ language }, provide) {
    await provide(await createTranslator(language));
  },

  async captureScreen({ language }, provide) {
    const variants = TOUR_VARIANTS.filter((variant) => variant.language === language);
    await provide(async (page, name) => {
      await page.waitForTimeout(OPENING_DELAY_MS);
      for (const { name: variantName, colorScheme, viewport, fontScale } of variants) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        // The server's own web pages have no font scale.
        await page.evaluate((scale) => window.setFontScale?.(scale), fontScale);
        await waitUntilSettled(page);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`),
        });
        const defects = [
          ...(await listSeriousViolations(page)),
          ...(await listLayoutDefects(page, [...LOCALE_AREAS, 'errors'])),
        ];
        expect.soft(defects, `${name} in ${variantName}`).toEqual([]);
      }
    });
  },
});

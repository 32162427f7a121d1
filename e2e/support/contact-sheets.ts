import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { SCREENSHOT_DIRECTORY } from './paths';

const COLUMN_COUNT = 5;
const SCREENS_PER_SHEET = 10;

/** Tiles the screenshots taken since `startTime` into `output/contact-sheets/VARIANT-N.png`. */
export async function writeContactSheets(startTime: number): Promise<void> {
  if (!existsSync(SCREENSHOT_DIRECTORY)) return;
  const outputDirectory = path.join(SCREENSHOT_DIRECTORY, '../contact-sheets');
  mkdirSync(outputDirectory, { recursive: true });

  for (const variant of readdirSync(SCREENSHOT_DIRECTORY)) {
    const filePaths = readdirSync(path.join(SCREENSHOT_DIRECTORY, variant))
      .map((name) => path.join(SCREENSHOT_DIRECTORY, variant, name))
      .filter((filePath) => statSync(filePath).mtimeMs >= startTime);

    for (let sheetNumber = 1; filePaths.length > 0; sheetNumber++) {
      const batch = filePaths.splice(0, SCREENS_PER_SHEET);
      const join = { across: Math.min(COLUMN_COUNT, batch.length), shim: 10, background: 'gray' };
      const sheet = batch.length > 1 ? sharp(batch, { join }) : sharp(batch[0]);
      await sheet.toFile(path.join(outputDirectory, `${variant}-${sheetNumber}.png`));
    }
  }
}

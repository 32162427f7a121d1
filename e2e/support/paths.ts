import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
export const APP_EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/browser/dist');
export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, 'e2e/output/screens');

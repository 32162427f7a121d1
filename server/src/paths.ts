import { fileURLToPath } from 'node:url';

// This file sits one level below the package root both in src/ and, bundled, in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));

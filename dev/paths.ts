import path from 'node:path';

export const REPOSITORY_ROOT = path.dirname(import.meta.dirname);

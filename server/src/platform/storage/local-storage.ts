import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, mkdirSync } from 'node:fs';
import { copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import type { Storage } from './storage';

export function createLocalStorage(rootDirectory: string): Storage {
  const uploadDirectory = path.resolve(rootDirectory, 'uploads');
  mkdirSync(uploadDirectory, { recursive: true });
  // The two-character prefix keeps any one directory from holding every key.
  const getFileDirectory = (key: string) =>
    path.resolve(rootDirectory, 'files', key.slice(0, 2), key);

  return {
    uploadStore: new FileStore({ directory: uploadDirectory }),

    copyUpload: (key, targetPath) => copyFile(path.join(uploadDirectory, key), targetPath),

    async deleteUpload(key) {
      await rm(path.join(uploadDirectory, key), { force: true });
      await rm(path.join(uploadDirectory, `${key}.json`), { force: true });
    },

    async writeFile(key, fileName, sourcePath) {
      await mkdir(getFileDirectory(key), { recursive: true });
      const targetPath = path.join(getFileDirectory(key), fileName);
      // The rename keeps a crash from truncating a file that is being replaced.
      const partialPath = `${targetPath}.${randomUUID()}`;
      await pipeline(createReadStream(sourcePath), createWriteStream(partialPath, { flush: true }));
      await rename(partialPath, targetPath);
    },

    async readFile(key, fileName, range) {
      return (await open(path.join(getFileDirectory(key), fileName))).createReadStream(range);
    },

    async deleteFiles(key) {
      await rm(getFileDirectory(key), { recursive: true, force: true });
    },
  };
}

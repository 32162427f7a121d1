import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../upload/file-store';

const getFile = (path: string) => new File(Paths.document, path);

export const deviceFileStore: FileStore = {
  async importFile(sourceUri, path) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    const source = new File(sourceUri);
    // A copy blocks JavaScript, and leaves a recording in the cache directory after sign-out.
    if (source.uri.startsWith(Paths.cache.uri)) source.move(file);
    else source.copy(file);
    return { path, size: file.size };
  },

  async readBytes(path, offset, length) {
    const handle = getFile(path).open();
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async getUri(path) {
    return getFile(path).uri;
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};

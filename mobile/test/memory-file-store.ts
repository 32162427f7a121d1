import type { FileStore, LocalFile } from '@/lib/upload/file-store';

/** A file store in memory. A file's URI is its path. */
export function createMemoryFileStore() {
  const contents = new Map<string, Uint8Array>();
  const readFile = (path: string) => contents.get(path) ?? new Uint8Array();

  function writeFile(path: string, bytes: Uint8Array): LocalFile {
    contents.set(path, bytes);
    return { path, size: bytes.length };
  }

  const store: FileStore = {
    importFile: async (sourceUri, path) => writeFile(path, readFile(sourceUri)),
    readBytes: async (path, offset, length) =>
      new Uint8Array(readFile(path).subarray(offset, offset + length)),
    getUri: async (path) => path,
    deleteFile: async (path) => void contents.delete(path),
    async deleteDirectory(directoryPath) {
      for (const path of contents.keys()) {
        if (path.startsWith(directoryPath)) contents.delete(path);
      }
    },
  };
  return { ...store, writeFile, hasFile: (path: string) => contents.has(path) };
}

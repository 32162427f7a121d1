import type { FileStore } from '@/lib/upload/file-store';

const openCache = () => caches.open('eloba-files');

async function readBlob(path: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${path}`);
  return response ? response.blob() : new Blob();
}

/** Keeps picked files in the Cache API, where they survive a reload. */
export const browserFileStore: FileStore = {
  async importFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${path}`, new Response(blob));
    return { path, size: blob.size };
  },

  async readBytes(path, offset, length) {
    const blob = await readBlob(path);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  async getUri(path) {
    return URL.createObjectURL(await readBlob(path));
  },

  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },

  async deleteDirectory(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}`)) await cache.delete(request);
    }
  },
};

import { Directory } from 'expo-file-system';
import { clearMediaCache } from './media-cache';

jest.mock('expo-video', () => ({ clearVideoCacheAsync: async () => {} }));
jest.mock('expo-file-system', () => ({ Paths: {}, Directory: jest.fn() }));

it('deletes picked and recorded files, and leaves other cached files', async () => {
  const directoryNames = new Set(['ImagePicker', 'Audio', 'http-cache']);
  Directory.mockImplementation((_parent, name) => ({
    exists: directoryNames.has(name),
    delete: () => directoryNames.delete(name),
  }));

  await clearMediaCache();
  expect([...directoryNames]).toEqual(['http-cache']);
});

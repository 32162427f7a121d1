import { File, Paths } from 'expo-file-system';
import { deviceFileStore } from './file-store';

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: class {
    parentDirectory = { create() {} };
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    copy() {}
    move() {}
  },
}));

const moveFile = jest.spyOn(File.prototype, 'move');
const copyFile = jest.spyOn(File.prototype, 'copy');

beforeEach(() => jest.clearAllMocks());

it('moves a recording out of the cache directory', async () => {
  await deviceFileStore.importFile(`${Paths.cache.uri}recording.m4a`, 'voice.m4a');

  expect(moveFile).toHaveBeenCalledTimes(1);
});

it("copies a file that is in the member's library", async () => {
  await deviceFileStore.importFile('file:///DCIM/video.mov', 'video.mov');

  expect(copyFile).toHaveBeenCalledTimes(1);
  expect(moveFile).not.toHaveBeenCalled();
});

import { randomBytes } from 'node:crypto';
import { createMemoryFileStore } from '@/test/memory-file-store';
import { installTestServices } from '@/test/test-services';
import { installUploadServer } from '@/test/upload-server';
import { toAppError } from '../api/app-error';
import { REQUEST_TIMEOUT_MS } from '../api/http-client';
import { uploadAndProcessFile } from './upload-and-process';
import { CHUNK_BYTES, uploadFile } from './upload-file';

const CONTENT = randomBytes(CHUNK_BYTES * 2.5);

function createFixture(serverOptions = {}) {
  const files = createMemoryFileStore();
  installTestServices({ files });
  const server = installUploadServer(serverOptions);
  const listChunkIndexes = () =>
    server.requests
      .filter(({ method }) => method === 'patch')
      .map(({ headers }) => headers['Upload-Offset'] / CHUNK_BYTES);
  const failSecondChunk = (fault) => {
    server.getFault = ({ method }) =>
      method === 'patch' && listChunkIndexes().length === 2 ? fault : undefined;
  };
  return { server, file: files.writeFile('clip.mp4', CONTENT), listChunkIndexes, failSecondChunk };
}

beforeEach(() => jest.useFakeTimers());

it('delivers every byte', async () => {
  const { server, file } = createFixture();
  const key = await uploadFile(file);
  expect(server.uploads.get(key).bytes.equals(CONTENT)).toBe(true);
});

it('reports the uploaded bytes after each chunk', async () => {
  const onProgress = jest.fn();
  await uploadFile(createFixture().file, { onProgress });
  expect(onProgress.mock.calls.map(([bytes]) => bytes / CHUNK_BYTES)).toEqual([0, 1, 2, 2.5]);
});

it.each([
  ['disconnect', [0, 1, 1, 2]],
  ['internal_error', [0, 1, 1, 2]],
  ['lostResponse', [0, 1, 2]],
])("resumes from the server's offset after the fault %s", async (fault, expectedIndexes) => {
  const { file, listChunkIndexes, failSecondChunk } = createFixture();
  failSecondChunk(fault);
  await expect(uploadFile(file)).rejects.toThrow();
  await uploadFile(file);
  expect(listChunkIndexes()).toEqual(expectedIndexes);
});

it('starts a new upload when the server has deleted the earlier one', async () => {
  const { server, file } = createFixture();
  const firstKey = await uploadFile(file);
  server.uploads.get(firstKey).status = 'deleted';
  expect(await uploadFile(file)).not.toBe(firstKey);
});

it('fails a stalled chunk with a timeout', async () => {
  const { file, failSecondChunk } = createFixture();
  failSecondChunk('stall');
  const result = uploadFile(file).catch(toAppError);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toEqual({ code: 'timeout' });
});

it('sends no chunk after an abort', async () => {
  const { file, listChunkIndexes } = createFixture();
  const controller = new AbortController();
  const onProgress = (uploadedBytes) => uploadedBytes > 0 && controller.abort();
  await expect(uploadFile(file, { signal: controller.signal, onProgress })).rejects.toThrow();
  expect(listChunkIndexes()).toEqual([0]);
});

it('returns a processed key only after processing has ended', async () => {
  const { server, file } = createFixture({ processingDelayMs: REQUEST_TIMEOUT_MS + 1 });
  const status = uploadAndProcessFile(file).then((key) => server.uploads.get(key).status);
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
  expect(await status).toBe('ready');
});

it('rejects with the reason for which processing failed', async () => {
  const { server, file } = createFixture();
  server.failureCode = 'media_unsupported';
  await expect(uploadAndProcessFile(file)).rejects.toMatchObject({ code: 'media_unsupported' });
});

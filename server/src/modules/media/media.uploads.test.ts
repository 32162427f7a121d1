import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { waitForBlockedQuery } from '../../../test/locks';
import { createPhoto } from '../../../test/media-files';
import {
  createUpload,
  sendChunk,
  sendTusRequest,
  uploadMedia,
  uploadProcessedMedia,
} from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { runInTransaction } from '../../platform/context';
import { createLogger } from '../../platform/logger';
import { PROCESSING_TIMEOUT_MS, UPLOAD_LIFETIME_MS } from './media.cleanup';
import { attachMedia } from './media.service';

const server = useTestServer({ services: { logger: createLogger('silent') } });

async function getOffset(member, key) {
  const response = await sendTusRequest(member, 'HEAD', `/media/${key}`);
  return Number(response.headers.get('upload-offset'));
}

async function uploadPhoto() {
  const member = await server.createMember();
  const photo = await createPhoto();
  const key = await uploadProcessedMedia(server, member, photo);
  return { member, photo, key, filePath: `/files/${key}/image.webp` };
}

function listRawUploads() {
  return readdir(path.join(server.context.config.MEDIA_DIR, 'uploads'));
}

describe('uploads', () => {
  it('resumes from the stored offset', async () => {
    const member = await server.createMember();
    const photo = await createPhoto();
    const key = await createUpload(member, photo.length);
    await sendChunk(member, key, 0, photo.subarray(0, 100));
    const offset = await getOffset(member, key);
    await sendChunk(member, key, offset, photo.subarray(offset));
    await server.runQueuedJobs();
    expect(offset).toBe(100);
    expect(await member.get(`/media/${key}/status`)).toMatchObject({ status: 'ready' });
  });

  it('reports a processed upload as complete', async () => {
    const { member, photo, key } = await uploadPhoto();
    expect(await getOffset(member, key)).toBe(photo.length);
  });

  it('refuses a chunk at the wrong offset', async () => {
    const member = await server.createMember();
    const response = await sendChunk(member, await createUpload(member, 10), 5, Buffer.alloc(5));
    expect(await response.json()).toMatchObject({ code: 'conflict' });
  });

  it("refuses a chunk for another member's upload", async () => {
    const key = await createUpload(await server.createMember(), 10);
    const response = await sendChunk(await server.createMember(), key, 0, Buffer.alloc(10));
    expect(response.status).toBe(404);
  });

  it.each([
    [0, 'media_empty'],
    [2 ** 31, 'media_too_large'],
  ])('refuses an upload of %d bytes', async (size, code) => {
    await expect(createUpload(await server.createMember(), size)).rejects.toMatchObject({ code });
  });

  it('holds the storage quota under parallel requests', async () => {
    const member = await server.createMember();
    const results = await Promise.allSettled(
      Array.from({ length: 22 }, () => createUpload(member, 2 ** 30)),
    );
    const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
    expect(errorCodes).toEqual(['storage_quota_exceeded', 'storage_quota_exceeded']);
  });

  it('answers with an error when storage fails during an upload', async () => {
    const member = await server.createMember();
    const key = await createUpload(member, 10);
    vi.spyOn(server.context.storage.uploadStore, 'write').mockRejectedValueOnce(new Error('EIO'));
    const response = await sendChunk(member, key, 0, Buffer.alloc(10));
    expect(await response.json()).toMatchObject({ code: 'internal_error' });
  });

  it('deletes the raw upload after processing', async () => {
    const { key } = await uploadPhoto();
    expect(await listRawUploads()).not.toContain(key);
  });

  it('fails media that is still processing after 15 minutes', async () => {
    const member = await server.createMember();
    const key = await uploadMedia(member, await createPhoto());
    server.clock.advance(PROCESSING_TIMEOUT_MS);
    await server.runScheduledJob('media_fail_timed_out');
    expect(await member.get(`/media/${key}/status`)).toMatchObject({
      failureCode: 'processing_timeout',
    });
  });

  it('keeps a file that is attached while its deletion is under way', async () => {
    const { member, key } = await uploadPhoto();
    const { deletion } = await runInTransaction(server.context, async (transaction) => {
      await attachMedia(transaction, member.id, [key], { type: 'avatar', id: member.id });
      const deletion = member.request('DELETE', `/media/${key}`);
      await waitForBlockedQuery(server.context);
      return { deletion };
    });
    await deletion;
    expect(await member.get(`/media/${key}/status`)).toMatchObject({ status: 'ready' });
  });

  it('deletes an abandoned upload', async () => {
    const key = await createUpload(await server.createMember(), 10);
    server.clock.advance(UPLOAD_LIFETIME_MS);
    await server.runScheduledJob('media_delete_abandoned');
    await server.runQueuedJobs();
    expect(await listRawUploads()).not.toContain(key);
  });
});

describe('file serving', () => {
  it('answers Range: bytes=0-1 with 206 and two bytes', async () => {
    const { member, filePath } = await uploadPhoto();
    const response = await sendTusRequest(member, 'GET', filePath, { range: 'bytes=0-1' });
    expect(response.status).toBe(206);
    expect(await response.text()).toBe('RI');
  });

  it('answers a range past the end with 416', async () => {
    const { member, filePath } = await uploadPhoto();
    const response = await sendTusRequest(member, 'GET', filePath, { range: 'bytes=9999999-' });
    expect(response.status).toBe(416);
  });

  it('serves unattached media to its owner only', async () => {
    const { member, filePath } = await uploadPhoto();
    const clients = [member, await server.createMember(), server.anonymous];
    const responses = await Promise.all(clients.map((client) => client.request('GET', filePath)));
    expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
  });
});

import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createPhoto } from '../media-files';
import { stopProcess } from '../server-process';
import { createUpload, sendChunk } from '../uploads';
import {
  createDeployment,
  routeMember,
  submitPost,
  waitForLivePost,
  waitUntil,
} from './deployment';
import { startSeaweedFs } from './seaweedfs';
import { getUploadOffset } from './workloads';

describe.runIf(process.env.TEST_S3)('S3 storage (needs TEST_S3 and SeaweedFS)', () => {
  let store: Awaited<ReturnType<typeof startSeaweedFs>>;
  beforeAll(async () => {
    store = await startSeaweedFs();
    return store.stop;
  });

  it('resumes an upload on a second API process after the first is killed', async () => {
    const deployment = await createDeployment({ ...store.settings, SOCKET_ADAPTER: 'postgres' });
    const [[firstApi], secondUrl] = await Promise.all([
      deployment.startApiAndWorker(),
      deployment.startExtraApi(),
    ]);
    const member = await deployment.createMember();
    // Noise does not compress, so the first chunk fills one 5 MiB part and begins another.
    const raw = { width: 1500, height: 1500, channels: 3 } as const;
    const photo = await sharp(randomBytes(1500 * 1500 * 3), { raw })
      .png()
      .toBuffer();
    const offset = 6_000_000;
    const key = await createUpload(member, photo.length);
    await sendChunk(member, key, 0, photo.subarray(0, offset));
    await stopProcess(firstApi, 'SIGKILL');

    const author = routeMember(member, secondUrl);
    expect(await getUploadOffset(author, key)).toBe(offset);
    await sendChunk(author, key, offset, photo.subarray(offset));
    const { id } = await author.post('/posts', { mediaKeys: [key] });

    const [image] = (await waitForLivePost(author, id)).media;
    const { bytes } = await author.request('GET', new URL(image.url).pathname);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: image.width });
  });

  it('leaves no object behind when a post is deleted', async () => {
    const deployment = await createDeployment(store.settings);
    await deployment.startApiAndWorker();
    const author = await deployment.createMember();
    const post = await waitForLivePost(author, await submitPost(author, await createPhoto()));
    const key = post.media[0].url.split('/').at(-2);
    expect(await store.listObjectKeys(`files/${key}`)).not.toEqual([]);

    await author.delete(`/posts/${post.id}`);

    await waitUntil(async () => expect(await store.listObjectKeys(`files/${key}`)).toEqual([]));
    expect(await store.listObjectKeys(key)).toEqual([]);
  });
});

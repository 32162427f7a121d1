import { expect, it } from 'vitest';
import { createPhoto, skipsFfmpegTests } from '../media-files';
import { waitForLog } from '../server-process';
import { createUpload, sendChunk } from '../uploads';
import { createDeployment, submitPost, waitForLivePost } from './deployment';
import { startStorageOutage } from './faults';
import { startTraffic } from './traffic';

it.skipIf(skipsFfmpegTests)('keeps writes across a storage outage (needs ffmpeg)', async () => {
  const deployment = await createDeployment();
  const [api] = await deployment.startApiAndWorker();
  const traffic = await startTraffic(deployment);

  const endOutage = await startStorageOutage(deployment, 'uploads');
  await waitForLog(api, 'Unexpected error');
  await endOutage();

  await traffic.stopAndVerify();
});

it('answers a chunk with a retryable error while storage is down', async () => {
  const deployment = await createDeployment();
  await deployment.startProcess('main');
  const member = await deployment.createMember();
  const key = await createUpload(member, 8);
  await sendChunk(member, key, 0, Buffer.alloc(4));

  const endOutage = await startStorageOutage(deployment, 'uploads');
  expect((await sendChunk(member, key, 4, Buffer.alloc(4))).status).toBe(503);
  await endOutage();

  expect((await sendChunk(member, key, 4, Buffer.alloc(4))).status).toBe(204);
});

it.skipIf(skipsFfmpegTests)('retries storing processed files (needs ffmpeg)', async () => {
  const deployment = await createDeployment();
  const [, worker] = await deployment.startApiAndWorker();
  const author = await deployment.createMember();
  const photo = await createPhoto();
  await waitForLivePost(author, await submitPost(author, photo));

  const endOutage = await startStorageOutage(deployment, 'files');
  const [postId] = await Promise.all([submitPost(author, photo), waitForLog(worker, 'ENOTDIR')]);
  await endOutage();

  const { media } = await waitForLivePost(author, postId);
  expect((await author.request('GET', media[0].url)).status).toBe(200);
});

import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { waitForEvent } from '../api-client';
import { skipsFfmpegTests } from '../media-files';
import { stopProcess, waitForLog } from '../server-process';
import { createUpload } from '../uploads';
import { createDeployment, waitForLivePost, waitUntil } from './deployment';
import { startPausedTranscode } from './faults';
import { startTraffic } from './traffic';

describe('the API', () => {
  it.skipIf(skipsFfmpegTests)('keeps writes across SIGKILL (needs ffmpeg)', async () => {
    const deployment = await createDeployment();
    const [api] = await deployment.startApiAndWorker();
    const traffic = await startTraffic(deployment);

    // The kill follows an RSVP's log line, while the other members' RSVPs are in flight.
    await waitForLog(api, '/rsvp');
    await stopProcess(api, 'SIGKILL');
    await deployment.startProcess('main');

    await traffic.stopAndVerify();
  });

  it('drains on SIGTERM: closes sockets, finishes an open request and exits with 0', async () => {
    const deployment = await createDeployment({ SOCKET_ADAPTER: 'postgres' });
    const api = await deployment.startProcess('main');
    const member = await deployment.createMember();
    const socket = await member.connect();
    const chunkRequest = request(`${deployment.url}/media/${await createUpload(member, 4)}`, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${member.token}`,
        expect: '100-continue',
        'tus-resumable': '1.0.0',
        'upload-offset': 0,
        'content-length': 4,
        'content-type': 'application/offset+octet-stream',
      },
    });
    await once(chunkRequest, 'continue');

    const exit = stopProcess(api);
    // This reason makes a Socket.IO client reconnect by itself.
    expect(await waitForEvent(socket, 'disconnect')).toBe('transport close');
    const [response] = await once(chunkRequest.end('data'), 'response');
    await exit;

    expect(response.headers['upload-offset']).toBe('4');
    expect(api.exitCode).toBe(0);
  });
});

describe.skipIf(skipsFfmpegTests)('a worker in mid-transcode (needs ffmpeg)', () => {
  it('is replaced after SIGKILL without losing work', async () => {
    const deployment = await createDeployment();
    const { worker, author, postId } = await startPausedTranscode(deployment);
    const traffic = await startTraffic(deployment);

    await stopProcess(worker, 'SIGKILL');
    await deployment.startProcess('worker');

    await traffic.stopAndVerify();
    await waitForLivePost(author, postId);
  });

  it('leaves its copy of the raw upload only until the next worker starts', async () => {
    const deployment = await createDeployment();
    const { worker } = await startPausedTranscode(deployment);
    await stopProcess(worker, 'SIGKILL');
    const [workDirectory] = await readdir(deployment.settings.TMPDIR);
    expect(workDirectory).toBeDefined();

    await deployment.startProcess('worker');

    await waitUntil(async () => {
      expect(await readdir(deployment.settings.TMPDIR)).not.toContain(workDirectory);
    });
  });

  it('finishes the job on SIGTERM and exits with 0', async () => {
    const deployment = await createDeployment();
    const { worker, author, postId, resumeTranscode } = await startPausedTranscode(deployment);

    const exit = stopProcess(worker);
    await waitForLog(worker, 'Worker stopping');
    await resumeTranscode();
    await exit;

    expect(await author.get(`/posts/${postId}`)).toMatchObject({ status: 'live' });
    expect(worker.exitCode).toBe(0);
  });
});

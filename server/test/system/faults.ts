import { access, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runAdminQuery } from '../databases';
import { createVideo } from '../media-files';
import { createTemporaryDirectory, type Deployment, submitPost, waitUntil } from './deployment';

export async function terminateConnections({ database }: Deployment): Promise<void> {
  const query = 'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1';
  await runAdminQuery(query, [database.name]);
}

/** Makes the deployment's own database refuse connections. Returns the function that ends that. */
export async function startDatabaseOutage(deployment: Deployment) {
  const { name } = deployment.database;
  await runAdminQuery(`alter database ${name} allow_connections false`);
  await terminateConnections(deployment);
  return () => runAdminQuery(`alter database ${name} allow_connections true`);
}

/** Replaces a storage directory with a file, which fails even root's reads and writes. */
export async function startStorageOutage({ settings }: Deployment, name: 'uploads' | 'files') {
  const directory = path.join(settings.MEDIA_DIR, name);
  await rename(directory, `${directory}.offline`);
  await writeFile(directory, '');
  return async () => {
    await rm(directory);
    await rename(`${directory}.offline`, directory);
  };
}

/** Starts the API and a worker, posts a video, and pauses its job after the first ffmpeg run. */
export async function startPausedTranscode(deployment: Deployment) {
  const directory = await createTemporaryDirectory();
  const wrapperScript = `#!/bin/sh
    PATH="\${PATH#*:}" ffmpeg "$@" || exit
    [ "$1" = -version ] && exit
    touch "${directory}/paused"
    while [ ! -e "${directory}/resumed" ] && [ -d "${directory}" ]; do sleep 0.1; done`;
  await writeFile(path.join(directory, 'ffmpeg'), wrapperScript, { mode: 0o755 });

  const [worker, author, video] = await Promise.all([
    deployment.startProcess('worker', { PATH: `${directory}:${process.env.PATH}` }),
    deployment.createMember(),
    createVideo({ durationSec: 1 }),
    deployment.startProcess('main'),
  ]);
  const postId = await submitPost(author, video);
  await waitUntil(() => access(path.join(directory, 'paused')));
  const resumeTranscode = () => writeFile(path.join(directory, 'resumed'), '');
  return { worker, author, postId, resumeTranscode };
}

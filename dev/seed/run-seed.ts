import { startApi } from '@eloba/server/api';
import { StartupError } from '@eloba/server/platform/errors';
import { runEntry } from '@eloba/server/platform/process';
import { buildRunnerOptions } from '@eloba/server/platform/queue/runner';
import { findFreePort } from '@eloba/server/test/ports';
import { runOnce } from 'graphile-worker';
import { loadSamples } from '../samples/load-samples';
import { openDevContext } from '../server/dev-context';
import { seedCommunity } from './seed-community';
import { createSeedContext, SEED_MEMBERS } from './seed-context';

runEntry(async () => {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { context } = await openDevContext({
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
  });
  const { rowCount } = await context.pool.query('select from users where auth_subject = $1', [
    SEED_MEMBERS.gunel.address,
  ]);
  if (rowCount) throw new StartupError('The development database is already seeded.');

  await loadSamples(context);
  const api = await startApi(context);
  const runQueuedJobs = () => runOnce(buildRunnerOptions(context));
  await seedCommunity(await createSeedContext({ context, url, runQueuedJobs }));
  await api.close();
  await context.pool.end();
  console.log('Seeded the development database.');
});

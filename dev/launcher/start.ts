import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { startApi } from '@eloba/server/api';
import { createHttpApp } from '@eloba/server/platform/http/app';
import { handleShutdownSignals, runEntry } from '@eloba/server/platform/process';
import { startWorker } from '@eloba/server/platform/queue/runner';
import { isFfmpegInstalled } from '@eloba/server/platform/transcoder/ffmpeg';
import { REPOSITORY_ROOT } from '../paths';
import { loadSamples } from '../samples/load-samples';
import { openDevContext } from '../server/dev-context';
import { acceptMediaTokenInQuery } from '../server/media-token';
import { assertPortIsFree, getLanAddress } from './network';

const isPhone = process.argv[2] === 'phone';
const apiPort = Number(process.env.PORT ?? 4000);
const appPort = Number(process.env.APP_PORT ?? 8081);

function startExpo(apiUrl: string): void {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const options = ['start', '--port', String(appPort), ...(isPhone ? ['--dev-client'] : [])];
  const expo = spawn(process.execPath, [cliPath, ...options], {
    // Uniwind resolves its stylesheet from the working directory.
    cwd: path.join(REPOSITORY_ROOT, isPhone ? 'dev/phone' : 'dev/browser'),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: isPhone ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    stdio: isPhone ? 'inherit' : ['pipe', 'pipe', 'inherit'],
  });
  expo.stdout?.on('data', (output: Buffer) => {
    if (output.includes('Waiting on')) console.log(`Eloba is at http://localhost:${appPort}`);
  });
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  process.on('exit', () => expo.kill());
}

runEntry(async () => {
  await assertPortIsFree(apiPort, 'PORT');
  await assertPortIsFree(appPort, 'APP_PORT');
  if (!isFfmpegInstalled()) {
    console.warn('ffmpeg is not on PATH: everything works except processing video and audio.');
  }

  const apiUrl = `http://${isPhone ? getLanAddress() : '127.0.0.1'}:${apiPort}`;
  const { context, inbox } = await openDevContext({
    HOST: isPhone ? '0.0.0.0' : '127.0.0.1',
    PORT: String(apiPort),
    PUBLIC_URL: apiUrl,
    CORS_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
  });
  await loadSamples(context);

  const app = createHttpApp(context);
  if (!isPhone) {
    acceptMediaTokenInQuery(app);
    inbox.registerPanelRoute(app);
  }
  const api = await startApi(context, app);
  const worker = await startWorker(context);
  handleShutdownSignals(async () => {
    await Promise.all([api.close(), worker.stop()]);
  });
  startExpo(apiUrl);
});

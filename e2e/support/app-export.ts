import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { APP_EXPORT_DIRECTORY, REPOSITORY_ROOT } from './paths';

const SOURCE_PATHS = ['mobile', 'contract/src', 'dev/browser', 'package-lock.json'];
const IGNORED_NAME = /^(\.|node_modules$|dist$|test$|android$|ios$)|\.(test|d)\.tsx?$/;

function getLatestModifiedTime(filePath: string): number {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const names = readdirSync(filePath).filter((name) => !IGNORED_NAME.test(name));
  return Math.max(0, ...names.map((name) => getLatestModifiedTime(path.join(filePath, name))));
}

/** Exports the browser entry, unless the last export is newer than every source file. */
export function exportApp(): void {
  const sourceTimes = SOURCE_PATHS.map((source) =>
    getLatestModifiedTime(path.join(REPOSITORY_ROOT, source)),
  );
  const exportTime = getLatestModifiedTime(path.join(APP_EXPORT_DIRECTORY, 'index.html'));
  if (exportTime > Math.max(...sourceTimes)) return;
  console.error('Exporting the app for the browser…');
  execFileSync('npm', ['run', 'export', '-w', 'dev/browser'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export async function serveApp() {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: APP_EXPORT_DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}

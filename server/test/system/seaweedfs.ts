import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { findFreePort } from '../ports';
import { stopProcess } from '../server-process';
import { waitUntil } from './deployment';

const BUCKET = 'eloba';
const ACCESS_KEY = 'test-access-key';
const SECRET_KEY = 'test-secret-key';
const IDENTITY = {
  name: 'eloba',
  credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
  actions: ['Admin'],
};

async function buildArguments(directory: string, s3Port: number): Promise<string[]> {
  const portOptions = [`-s3.port=${s3Port}`, `-s3.port.grpc=${await findFreePort()}`];
  for (const service of ['master', 'volume', 'filer']) {
    portOptions.push(`-${service}.port=${await findFreePort()}`);
    portOptions.push(`-${service}.port.grpc=${await findFreePort()}`);
  }
  return [
    ['server', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ['-master.peers=none', '-master.volumeSizeLimitMB=64', '-volume.max=32'],
    ['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', `-dir=${directory}`],
    ['-filer.localSocket=filer.sock', '-s3.localSocket=s3.sock'],
    portOptions,
  ].flat();
}

/** Starts an S3-compatible store on loopback, with one empty bucket. Needs `weed` on PATH. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'eloba-seaweedfs-'));
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [IDENTITY] }));
  const port = await findFreePort();
  const child = spawn('weed', await buildArguments(directory, port), {
    cwd: directory,
    stdio: 'ignore',
  });
  process.once('exit', () => child.kill('SIGKILL'));
  await once(child, 'spawn');

  const endpoint = `http://127.0.0.1:${port}`;
  const credentials = { accessKeyId: ACCESS_KEY, secretAccessKey: SECRET_KEY };
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await waitUntil(() => s3.createBucket({ Bucket: BUCKET }));
  // Writes fail until the volume server has registered with the master.
  await waitUntil(() => s3.putObject({ Bucket: BUCKET, Key: 'probe', Body: 'probe' }));

  return {
    settings: {
      S3_BUCKET: BUCKET,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: ACCESS_KEY,
      S3_SECRET_ACCESS_KEY: SECRET_KEY,
    },
    async listObjectKeys(prefix: string) {
      const { Contents = [] } = await s3.listObjectsV2({ Bucket: BUCKET, Prefix: prefix });
      return Contents.map(({ Key }) => Key);
    },
    async stop() {
      await stopProcess(child, 'SIGKILL');
      await rm(directory, { recursive: true, force: true });
    },
  };
}

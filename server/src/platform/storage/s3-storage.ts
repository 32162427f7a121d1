import { createReadStream, createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import { S3Store } from '@tus/s3-store';
import type { Config } from '../config';
import type { ByteRange, Storage } from './storage';

// S3's minimum. Each chunk rewrites the unfinished part, so a small part costs least.
const PART_BYTES = 5 * 1024 ** 2;
const CONNECTION_TIMEOUT_MS = 10_000;
const REQUEST_TIMEOUT_MS = 120_000;

export function createS3Storage(config: Config, bucket: string): Storage {
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  const clientConfig: S3ClientConfig = {
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
    // By default the SDK waits for ever on a store that has stopped answering.
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      // Each playing video holds a socket, and the default limit is 50.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
    // Many S3-compatible stores reject the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  };
  const s3 = new S3(clientConfig);
  const getFileKey = (key: string, fileName: string) => `files/${key}/${fileName}`;

  async function readObject(objectKey: string, range?: ByteRange): Promise<Readable> {
    const { Body } = await s3.getObject({
      Bucket: bucket,
      Key: objectKey,
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    return Body as Readable;
  }

  async function deleteObjects(prefix: string): Promise<void> {
    const { Contents = [] } = await s3.listObjectsV2({ Bucket: bucket, Prefix: prefix });
    for (const { Key } of Contents) await s3.deleteObject({ Bucket: bucket, Key });
  }

  return {
    uploadStore: new S3Store({
      partSize: PART_BYTES,
      useTags: false,
      s3ClientConfig: { ...clientConfig, bucket },
    }),

    async copyUpload(key, targetPath) {
      await pipeline(await readObject(key), createWriteStream(targetPath));
    },

    // S3Store.remove throws for a completed upload before it deletes the object.
    async deleteUpload(key) {
      const { Uploads = [] } = await s3.listMultipartUploads({ Bucket: bucket, Prefix: key });
      for (const { UploadId } of Uploads) {
        await s3.abortMultipartUpload({ Bucket: bucket, Key: key, UploadId });
      }
      await deleteObjects(key);
    },

    async writeFile(key, fileName, sourcePath) {
      await s3.putObject({
        Bucket: bucket,
        Key: getFileKey(key, fileName),
        Body: createReadStream(sourcePath),
      });
    },

    readFile: (key, fileName, range) => readObject(getFileKey(key, fileName), range),

    deleteFiles: (key) => deleteObjects(getFileKey(key, '')),
  };
}

import { MINUTE_MS } from '@eloba/contract/durations';
import { mediaParamsSchema, mediaStatusSchema } from '@eloba/contract/media';
import { Server as TusServer, Upload } from '@tus/server';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { HttpApp } from '../../platform/http/app';
import { convertToApiError } from '../../platform/http/error-handler';
import type { RateLimit } from '../../platform/rate-limit';
import { createSessionLocks } from '../../platform/session-locks';
import { createUploadLocker } from '../../platform/storage/upload-locker';
import { completeUpload, deleteUnattachedMedia, getOwnMedia, reserveUpload } from './media.service';

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0', 'Cache-Control': 'no-store' };
const CHUNK_IDLE_TIMEOUT_MS = 30_000;
const CHUNKS_PER_ACCOUNT: RateLimit = { name: 'upload_chunks', max: 3000, windowMs: MINUTE_MS };

const creationHeadersSchema = z.looseObject({ 'upload-length': z.string().regex(/^\d+$/) });

function convertTusError(
  context: ServerContext,
  error: Error | { status_code: number; body: string },
) {
  if (error instanceof Error || error.status_code >= 500) {
    return convertToApiError(error, context.logger);
  }
  // The route has found the upload's row, and tus stores report any failed read as a missing file.
  if (error.status_code === 404 || error.status_code === 410) {
    return new ApiError('service_unavailable', 'The upload store could not read the upload.');
  }
  return new ApiError(
    error.status_code === 409 ? 'conflict' : 'invalid_request',
    error.body.trim(),
  );
}

/** The tus 1.0 protocol. GET is left unrouted, because a raw upload must never be served. */
export function registerUploadRoutes(app: HttpApp, context: ServerContext): void {
  const { uploadStore } = context.storage;
  const sessionLocks = createSessionLocks(context);
  app.addHook('onClose', () => sessionLocks.close());
  const tusServer = new TusServer({
    path: '/media',
    datastore: uploadStore,
    locker: createUploadLocker(sessionLocks),
    allowedOrigins: context.config.CORS_ORIGINS,
    async onUploadFinish(_request, upload) {
      await completeUpload(context, upload.id);
      return {};
    },
    onResponseError(_request, error) {
      const apiError = convertTusError(context, error);
      return { status_code: apiError.status, body: JSON.stringify(apiError.toBody()) };
    },
  });

  // tus reads the body from the raw request stream.
  app.addContentTypeParser('application/offset+octet-stream', (_request, _body, done) =>
    done(null),
  );

  app.post(
    '/media',
    { schema: { headers: creationHeadersSchema, response: { 201: mediaParamsSchema } } },
    async (request, reply) => {
      const size = Number(request.headers['upload-length']);
      const key = await reserveUpload(context, request.viewer.id, size);
      await uploadStore.create(new Upload({ id: key, size, offset: 0 }));
      reply.headers({ ...TUS_HEADERS, Location: `${context.config.PUBLIC_URL}/media/${key}` });
      return reply.status(201).send({ key });
    },
  );

  app.head('/media/:key', { schema: { params: mediaParamsSchema } }, async (request, reply) => {
    const { key, status, uploadBytes, failureCode } = await getOwnMedia(
      context,
      request.viewer.id,
      request.params.key,
    );
    if (failureCode === 'upload_expired') throw new ApiError(failureCode, `Upload ${key} expired.`);
    // The raw upload is deleted after processing, and a resuming client must still see it complete.
    const offset = status === 'uploading' ? (await uploadStore.getUpload(key)).offset : uploadBytes;
    // A crash can come between storing the last chunk and recording the completion.
    if (status === 'uploading' && offset === uploadBytes) await completeUpload(context, key);
    return reply
      .headers({ ...TUS_HEADERS, 'Upload-Offset': offset, 'Upload-Length': uploadBytes })
      .send();
  });

  app.patch(
    '/media/:key',
    { config: { rateLimit: CHUNKS_PER_ACCOUNT }, schema: { params: mediaParamsSchema } },
    async (request, reply) => {
      const { key, status } = await getOwnMedia(context, request.viewer.id, request.params.key);
      if (status !== 'uploading') throw new ApiError('conflict', `Upload ${key} is ${status}.`);
      reply.hijack();
      // A half-open connection would otherwise keep the upload locked.
      request.raw.setTimeout(CHUNK_IDLE_TIMEOUT_MS);
      await tusServer.handle(request.raw, reply.raw);
    },
  );

  app.delete('/media/:key', { schema: { params: mediaParamsSchema } }, async (request, reply) => {
    await deleteUnattachedMedia(context, request.viewer.id, request.params.key);
    return reply.status(204).headers(TUS_HEADERS).send();
  });

  app.get(
    '/media/:key/status',
    { schema: { params: mediaParamsSchema, response: { 200: mediaStatusSchema } } },
    (request) => getOwnMedia(context, request.viewer.id, request.params.key),
  );
}

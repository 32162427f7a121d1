import { ERROR_STATUSES, type ErrorCode } from '@eloba/contract/errors';
import type { MediaFailureCode, MediaStatus } from '@eloba/contract/media';
import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '@/lib/api/http-client';

type Request = InternalAxiosRequestConfig;
type Reply = { data?: unknown; headers?: Record<string, string> } | ErrorCode;
/** `lostResponse` applies the request first; `stall` never answers. */
type Fault = ErrorCode | 'disconnect' | 'lostResponse' | 'stall';

interface UploadServerOptions {
  /** How long a complete upload stays `processing`. With 0 it settles before the last reply. */
  processingDelayMs?: number;
  /** Answers the routes outside `/media`. */
  handleOtherRequest?(request: Request): Reply;
}

/** Answers the app's HTTP client from memory: accepts tus uploads, then flips their status. */
export function installUploadServer(options: UploadServerOptions = {}) {
  const server = {
    uploads: new Map<string, MediaStatus & { size: number; bytes: Buffer }>(),
    requests: [] as Request[],
    /** The outcome of the uploads that complete from now on. */
    failureCode: null as MediaFailureCode | null,
    /** Replace it to make chosen requests fail. */
    getFault: (_request: Request): Fault | undefined => undefined,
  };

  function settleUpload(upload: MediaStatus): void {
    upload.failureCode = server.failureCode;
    upload.status = server.failureCode ? 'failed' : 'ready';
  }

  function handleRequest(request: Request): Reply {
    const [, resource, key = ''] = String(request.url).split('/');
    if (resource !== 'media') return options.handleOtherRequest?.(request) ?? 'not_found';
    if (request.method === 'post') {
      const newKey = String(server.uploads.size + 1).padStart(32, '0');
      server.uploads.set(newKey, {
        key: newKey,
        status: 'uploading',
        failureCode: null,
        size: Number(request.headers['Upload-Length']),
        bytes: Buffer.alloc(0),
      });
      return { data: { key: newKey } };
    }

    const upload = server.uploads.get(key);
    if (!upload || upload.status === 'deleted') return 'not_found';
    if (request.method === 'delete') upload.status = 'deleted';
    if (request.method === 'patch') {
      if (Number(request.headers['Upload-Offset']) !== upload.bytes.length) return 'conflict';
      upload.bytes = Buffer.concat([upload.bytes, new Uint8Array(request.data)]);
      if (upload.bytes.length === upload.size) {
        upload.status = 'processing';
        if (options.processingDelayMs) setTimeout(settleUpload, options.processingDelayMs, upload);
        else settleUpload(upload);
      }
    }
    const data = { key, status: upload.status, failureCode: upload.failureCode };
    return { data, headers: { 'upload-offset': String(upload.bytes.length) } };
  }

  httpClient.defaults.adapter = async (request) => {
    server.requests.push(request);
    const fault = server.getFault(request);
    if (fault === 'stall') {
      await new Promise((resolve) => request.signal?.addEventListener?.('abort', resolve));
      throw new CanceledError();
    }
    if (fault === 'lostResponse') handleRequest(request);
    if (fault === 'lostResponse' || fault === 'disconnect') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }

    const reply = fault ?? handleRequest(request);
    const response = { status: 200, statusText: '', data: null, headers: {}, config: request };
    if (typeof reply !== 'string') return { ...response, ...reply };
    const refusal = { ...response, status: ERROR_STATUSES[reply], data: { code: reply } };
    throw new AxiosError(reply, AxiosError.ERR_BAD_RESPONSE, request, null, refusal);
  };
  return server;
}

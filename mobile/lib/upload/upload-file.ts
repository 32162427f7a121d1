import { isAxiosError } from 'axios';
import { CodedError, toAppError } from '../api/app-error';
import { httpClient, REQUEST_TIMEOUT_MS } from '../api/http-client';
import { getServices } from '../services';
import { readRecord, writeRecord } from '../storage/versioned-storage';
import type { LocalFile } from './file-store';
import { getUploadKeyRecord } from './local-files';

export const CHUNK_BYTES = 1024 ** 2;
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

export interface UploadOptions {
  onProgress?(uploadedBytes: number): void;
  signal?: AbortSignal;
}

interface UploadPosition {
  key: string;
  offset: number;
}

/** Returns the server's offset, or undefined when the server no longer has the upload. */
async function fetchOffset(key: string, signal?: AbortSignal): Promise<number | undefined> {
  try {
    const response = await httpClient.head(`/media/${key}`, { headers: TUS_HEADERS, signal });
    return Number(response.headers['upload-offset']);
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 404) return undefined;
    throw error;
  }
}

async function openUpload(file: LocalFile, signal?: AbortSignal): Promise<UploadPosition> {
  const storedKey = await readRecord(getUploadKeyRecord(file));
  const offset = storedKey === undefined ? undefined : await fetchOffset(storedKey, signal);
  if (storedKey !== undefined && offset !== undefined) return { key: storedKey, offset };

  const headers = { ...TUS_HEADERS, 'Upload-Length': file.size };
  const { data } = await httpClient.post<{ key: string }>('/media', {}, { headers, signal });
  await writeRecord(getUploadKeyRecord(file), data.key);
  return { key: data.key, offset: 0 };
}

/** Sends one chunk. The timeout restarts on progress, so it ends a stalled chunk, not a slow one. */
async function sendChunk(file: LocalFile, { key, offset }: UploadPosition, options: UploadOptions) {
  const length = Math.min(CHUNK_BYTES, file.size - offset);
  const chunk = await getServices().files.readBytes(file.path, offset, length);
  if (chunk.length === 0) throw new CodedError('media_empty');

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let stallTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  options.signal?.addEventListener('abort', abortRequest);
  if (options.signal?.aborted) abortRequest();
  try {
    const response = await httpClient.patch(`/media/${key}`, chunk, {
      headers: {
        ...TUS_HEADERS,
        'Upload-Offset': offset,
        'Content-Type': 'application/offset+octet-stream',
      },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ loaded }) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
        options.onProgress?.(offset + loaded);
      },
    });
    return { key, offset: Number(response.headers['upload-offset']) };
  } catch (error) {
    throw controller.signal.aborted && !options.signal?.aborted ? new CodedError('timeout') : error;
  } finally {
    clearTimeout(stallTimer);
    options.signal?.removeEventListener('abort', abortRequest);
  }
}

/** Uploads `file` by the tus protocol and returns its key. Calling it again resumes the upload. */
export async function uploadFile(file: LocalFile, options: UploadOptions = {}): Promise<string> {
  let position = await openUpload(file, options.signal);
  options.onProgress?.(position.offset);
  while (position.offset < file.size) {
    const sentOffset = position.offset;
    position = await sendChunk(file, position, options).catch(async (error) => {
      // A slow link drains the system's send buffer without progress events, and an earlier
      // request can still be delivering. Either way, the upload continues if the offset has moved.
      if (!['timeout', 'conflict'].includes(toAppError(error).code)) throw error;
      const serverPosition = await openUpload(file, options.signal);
      if (serverPosition.offset <= sentOffset) throw error;
      return serverPosition;
    });
    options.onProgress?.(position.offset);
  }
  return position.key;
}

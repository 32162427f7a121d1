import { type MediaStatus, mediaUpdatedEvent } from '@eloba/contract/media';
import { CodedError } from '../api/app-error';
import { httpClient, REQUEST_TIMEOUT_MS } from '../api/http-client';
import { realtime } from '../realtime/realtime';
import { deleteRecord } from '../storage/versioned-storage';
import type { LocalFile } from './file-store';
import { getUploadKeyRecord } from './local-files';
import { uploadFile, type UploadOptions } from './upload-file';

/** Returns the settled status, or undefined when no `media:updated` arrives within the timeout. */
async function waitForSettledStatus(key: string, signal?: AbortSignal) {
  let stopWaiting = () => {};
  // Subscribing before the request leaves no gap in which the event could be missed.
  const announcedStatus = new Promise<MediaStatus | undefined>((resolve) => {
    const timer = setTimeout(() => resolve(undefined), REQUEST_TIMEOUT_MS);
    const unsubscribe = realtime.subscribe(mediaUpdatedEvent, (status) => {
      if (status.key === key) resolve(status);
    });
    stopWaiting = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
  try {
    const { data } = await httpClient.get<MediaStatus>(`/media/${key}/status`, { signal });
    return data.status === 'processing' ? await announcedStatus : data;
  } finally {
    stopWaiting();
  }
}

/** Uploads `file` and returns its key once the server has processed it. Safe to call again. */
export async function uploadAndProcessFile(
  file: LocalFile,
  options: UploadOptions = {},
): Promise<string> {
  const key = await uploadFile(file, options);
  let status: MediaStatus | undefined;
  while (!status) status = await waitForSettledStatus(key, options.signal);
  if (!status.failureCode) return key;

  // Without the stored key, a retry uploads the file again.
  await deleteRecord(getUploadKeyRecord(file));
  throw new CodedError(status.failureCode);
}

import { mediaUpdatedEvent } from '@eloba/contract/media';
import { CodedError } from '../api/app-error';
import { deleteRecord } from '../storage/versioned-storage';
import type { LocalFile } from './file-store';
import { getUploadKeyRecord } from './local-files';
import { uploadFile, type UploadOptions } from './upload-file';
import { waitForProcessing } from './wait-for-processing';

/** Uploads `file` and returns its key once the server has processed it. Safe to call again. */
export async function uploadAndProcessFile(
  file: LocalFile,
  options: UploadOptions = {},
): Promise<string> {
  const key = await uploadFile(file, options);
  const { failureCode } = await waitForProcessing({
    url: `/media/${key}/status`,
    event: mediaUpdatedEvent,
    matches: (status) => status.key === key,
    signal: options.signal,
  });
  if (!failureCode) return key;

  // Without the stored key, a retry uploads the file again.
  await deleteRecord(getUploadKeyRecord(file));
  throw new CodedError(failureCode);
}

import { randomUUID } from 'expo-crypto';
import { CodedError } from '../api/app-error';
import { getServices } from '../services';
import { buildAccountKey } from '../storage/account-storage';
import { deleteRecord, type StorageRecord } from '../storage/versioned-storage';
import type { LocalFile } from './file-store';

/** Remembers the server's key for `file`, so that its upload resumes after a restart. */
export function getUploadKeyRecord(file: LocalFile): StorageRecord<string> {
  return { key: `${file.path}/upload-key` };
}

/** Stores a picked or recorded file in the account's storage. */
export async function importLocalFile(accountId: string, sourceUri: string): Promise<LocalFile> {
  // iOS players choose their decoder by the extension.
  const extension = sourceUri.match(/\.\w{1,5}$/)?.[0] ?? '';
  const path = buildAccountKey(accountId, `files/${randomUUID()}${extension}`);
  const file = await getServices().files.importFile(sourceUri, path);
  if (file.size > 0) return file;
  await deleteLocalFile(file);
  throw new CodedError('media_empty');
}

/** Call it when the record that uses `file` is saved, or the file is removed from its draft. */
export async function deleteLocalFile(file: LocalFile): Promise<void> {
  await getServices().files.deleteFile(file.path);
  await deleteRecord(getUploadKeyRecord(file));
}

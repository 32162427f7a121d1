import { getServices } from '../services';

/** Holds the files handed to the share sheet, such as a data export, until the account signs out. */
export const SHARED_FILES_DIRECTORY = 'shared-files';

/** Storage keys and file paths under this prefix are deleted when the account signs out. */
export function buildAccountKey(accountId: string, name: string): string {
  return `accounts/${accountId}/${name}`;
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await getServices().storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Key for a draft or a queued write. Delete the record when it is empty: signing out warns of it. */
export function buildUnsentKey(accountId: string, name: string): string {
  return buildAccountKey(accountId, `unsent/${name}`);
}

export async function hasUnsentData(accountId: string): Promise<boolean> {
  return (await listStorageKeys(buildUnsentKey(accountId, ''))).length > 0;
}

export async function deleteAccountData(accountId: string): Promise<void> {
  const { storage, files } = getServices();
  const prefix = buildAccountKey(accountId, '');
  await Promise.all((await listStorageKeys(prefix)).map((key) => storage.removeItem(key)));
  await files.deleteDirectory(prefix);
  await files.deleteDirectory(SHARED_FILES_DIRECTORY);
}

import { useState } from 'react';
import { showErrorToast } from '@/lib/toast';
import type { LocalFile } from '@/lib/upload/file-store';
import { useAppDispatch } from '@/store/hooks';
import { draftFilesAdded, type PostDraft } from '@/store/slices/post-draft';
import { useAccount } from '../common/use-account';

type FileSource = (accountId: string) => Promise<LocalFile[] | LocalFile | undefined>;

/** Adds the files of a picker or the camera to the draft, and shows the reason of a failure. */
export function useMediaImport() {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [isImporting, setIsImporting] = useState(false);

  async function importMedia(kind: PostDraft['kind'], getFiles: FileSource): Promise<void> {
    setIsImporting(true);
    const files = [(await getFiles(account.id).catch(showErrorToast)) ?? []].flat();
    setIsImporting(false);
    if (files.length > 0) dispatch(draftFilesAdded({ kind, files }));
  }

  return { isImporting, importMedia };
}

export type MediaImport = ReturnType<typeof useMediaImport>;

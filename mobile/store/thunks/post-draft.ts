import { getServices } from '@/lib/services';
import { buildUnsentKey } from '@/lib/storage/account-storage';
import {
  deleteRecord,
  readRecord,
  type StorageRecord,
  writeRecord,
} from '@/lib/storage/versioned-storage';
import type { LocalFile } from '@/lib/upload/file-store';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { startListening } from '../listeners';
import type { AppThunk, RootState } from '../root-reducer';
import {
  draftFileRemoved,
  type PostDraft,
  postDraftChanged,
  postDraftCleared,
  selectHasDraftContent,
  selectPostDraft,
} from '../slices/post-draft';
import {
  selectAreUploadsRestored,
  selectUpload,
  type Submission,
  uploadsRestored,
  uploadStarted,
} from '../slices/uploads';

function getPostRecord(
  accountId: string,
): StorageRecord<{ draft: PostDraft; submission?: Submission }> {
  return { key: buildUnsentKey(accountId, 'post') };
}

const selectSubmission = (state: RootState) => selectUpload(state)?.submission;

startListening({
  predicate: (_action, state, previousState) =>
    selectAreUploadsRestored(state) &&
    (selectPostDraft(state) !== selectPostDraft(previousState) ||
      selectSubmission(state) !== selectSubmission(previousState)),

  async effect(_action, { getState }) {
    const state = getState();
    if (!state.session.account) return;
    const record = getPostRecord(state.session.account.id);
    if (!selectHasDraftContent(state)) return deleteRecord(record);
    await writeRecord(record, {
      draft: selectPostDraft(state),
      submission: selectSubmission(state),
    });
  },
});

/** Loads the stored draft, and resumes its upload when it had been submitted. */
export function restorePostDraft(accountId: string): AppThunk {
  return async (dispatch) => {
    const stored = await readRecord(getPostRecord(accountId)).catch(getServices().reportError);
    if (stored) {
      dispatch(postDraftChanged(stored.draft));
      if (stored.submission) dispatch(uploadStarted(stored.submission));
    }
    dispatch(uploadsRestored());
  };
}

export function removeDraftFile(file: LocalFile): AppThunk {
  return async (dispatch) => {
    dispatch(draftFileRemoved(file));
    await deleteLocalFile(file).catch(getServices().reportError);
  };
}

export function deletePostDraft(): AppThunk {
  return async (dispatch, getState) => {
    const { files } = selectPostDraft(getState());
    dispatch(postDraftCleared());
    await Promise.all(files.map(deleteLocalFile)).catch(getServices().reportError);
  };
}

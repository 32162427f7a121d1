import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppError } from '@/lib/api/app-error';
import { rootReducer, type RootState } from '../root-reducer';

/** What identifies one attempt to publish the draft, across retries and restarts. */
export interface Submission {
  clientId: string;
  /** Set once the server has created the post. */
  postId?: string;
}

interface Failure {
  error: AppError;
  /** The index in the draft of the file that the server refused. */
  fileIndex?: number;
}

/**
 * uploading → processing → ended. Either phase moves to `waiting` when the connection drops, and
 * to `failed` on any other error. Both of those resume as `uploading`.
 */
export type UploadPhase =
  { name: 'uploading' | 'processing' | 'waiting' } | ({ name: 'failed' } & Failure);

export interface PostUpload {
  submission: Submission;
  phase: UploadPhase;
  /** The share of the draft's bytes that has been sent, from 0 to 1. */
  progress: number;
}

interface UploadsState {
  /** False until the stored draft and submission have been read. */
  isRestored: boolean;
  current: PostUpload | null;
}

const initialState: UploadsState = { isRestored: false, current: null };

function isActive(upload: PostUpload | null): upload is PostUpload {
  return upload?.phase.name === 'uploading' || upload?.phase.name === 'processing';
}

const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsRestored(state) {
      state.isRestored = true;
    },
    uploadStarted(state, action: PayloadAction<Submission>) {
      state.current ??= { submission: action.payload, phase: { name: 'uploading' }, progress: 0 };
    },
    uploadProgressed({ current }, action: PayloadAction<number>) {
      if (isActive(current)) current.progress = action.payload;
    },
    uploadAccepted({ current }, action: PayloadAction<{ postId: string }>) {
      if (!isActive(current)) return;
      current.submission.postId = action.payload.postId;
      current.phase = { name: 'processing' };
      current.progress = 1;
    },
    uploadInterrupted({ current }) {
      if (isActive(current)) current.phase = { name: 'waiting' };
    },
    uploadFailed({ current }, action: PayloadAction<Failure>) {
      if (isActive(current)) current.phase = { name: 'failed', ...action.payload };
    },
    uploadResumed({ current }) {
      if (current?.phase.name === 'waiting' || current?.phase.name === 'failed') {
        current.phase = { name: 'uploading' };
      }
    },
    uploadEnded(state) {
      state.current = null;
    },
  },
  selectors: {
    selectAreUploadsRestored: (state) => state.isRestored,
    selectUpload: (state) => state.current,
    selectIsUploadActive: (state): boolean => isActive(state.current),
  },
}).injectInto(rootReducer);

export const {
  uploadsRestored,
  uploadStarted,
  uploadProgressed,
  uploadAccepted,
  uploadInterrupted,
  uploadFailed,
  uploadResumed,
  uploadEnded,
} = uploadsSlice.actions;
export const { selectAreUploadsRestored, selectUpload, selectIsUploadActive } =
  uploadsSlice.getSelectors(
    (state: RootState & { uploads?: UploadsState }) => state.uploads ?? initialState,
  );

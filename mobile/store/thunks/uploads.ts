import { type MediaStatus, RETRYABLE_FAILURE_CODES } from '@eloba/contract/media';
import { type Post, postUpdatedEvent } from '@eloba/contract/posts';
import { CanceledError } from 'axios';
import { type AppError, isRetryableError, toAppError } from '@/lib/api/app-error';
import { httpClient } from '@/lib/api/http-client';
import type { LocalFile } from '@/lib/upload/file-store';
import { uploadFile } from '@/lib/upload/upload-file';
import { waitForProcessing } from '@/lib/upload/wait-for-processing';
import { postsApi } from '../api/posts-api';
import type { AppThunk } from '../root-reducer';
import { reachabilityChanged } from '../slices/connection';
import { selectPostDraft } from '../slices/post-draft';
import {
  selectUpload,
  uploadAccepted,
  uploadEnded,
  uploadFailed,
  uploadInterrupted,
  uploadProgressed,
} from '../slices/uploads';
import { deletePostDraft } from './post-draft';

export type UploadOutcome = 'live' | 'failed' | 'stopped';

const { createPost, retryPost, deletePost } = postsApi.endpoints;

const isServerFault = (code: string | null) =>
  RETRYABLE_FAILURE_CODES.some((fault) => fault === code);

/** True when sending the same draft again can succeed. */
export function canRetryUpload(error: AppError): boolean {
  return (
    isRetryableError(error) ||
    isServerFault(error.code) ||
    ['conflict', 'unexpected'].includes(error.code)
  );
}

/** Uploads what the server lacks, then creates the post. Repeating it makes no second post. */
function submitDraft(clientId: string, signal: AbortSignal): AppThunk<Promise<Post>> {
  return async (dispatch, getState) => {
    const { files, kind, ...fields } = selectPostDraft(getState());
    const sumSizes = (list: LocalFile[]) => list.reduce((total, { size }) => total + size, 0);
    const mediaKeys: string[] = [];
    for (const [index, file] of files.entries()) {
      const precedingBytes = sumSizes(files.slice(0, index));
      const onProgress = (uploadedBytes: number) =>
        dispatch(uploadProgressed((precedingBytes + uploadedBytes) / sumSizes(files)));
      mediaKeys.push(await uploadFile(file, { signal, onProgress }));
    }
    const post = await dispatch(createPost.initiate({ ...fields, mediaKeys, clientId })).unwrap();
    if (signal.aborted) {
      // The upload was cancelled while the post was being created.
      await dispatch(deletePost.initiate(post.id));
      throw new CanceledError();
    }
    dispatch(uploadAccepted({ postId: post.id }));
    return isServerFault(post.failureCode) ? dispatch(retryPost.initiate(post.id)).unwrap() : post;
  };
}

async function findFailedFileIndex(mediaKeys: string[], failureCode: string) {
  for (const [index, key] of mediaKeys.entries()) {
    const { data } = await httpClient.get<MediaStatus>(`/media/${key}/status`);
    if (data.failureCode === failureCode) return index;
  }
  return undefined;
}

/** Takes the submitted draft as far as it can go, from wherever an earlier run stopped. */
export function runUpload(signal: AbortSignal): AppThunk<Promise<UploadOutcome>> {
  return async (dispatch, getState) => {
    const upload = selectUpload(getState());
    if (!upload) return 'stopped';
    try {
      const { id, mediaKeys } = await dispatch(submitDraft(upload.submission.clientId, signal));
      const { status, failureCode } = await waitForProcessing({
        url: `/posts/${id}`,
        event: postUpdatedEvent,
        matches: (update) => update.id === id,
        signal,
      });
      if (signal.aborted) return 'stopped';
      if (failureCode) {
        const fileIndex = await findFailedFileIndex(mediaKeys, failureCode);
        dispatch(uploadFailed({ error: { code: failureCode }, fileIndex }));
        return 'failed';
      }
      // A post that was removed before it went live leaves its draft.
      if (status === 'live') {
        void dispatch(deletePostDraft());
        dispatch(postsApi.util.invalidateTags(['PostGrid', 'Sound']));
      }
      dispatch(uploadEnded());
      return status === 'live' ? 'live' : 'stopped';
    } catch (cause) {
      if (signal.aborted) return 'stopped';
      const error = toAppError(cause);
      if (error.code === 'network_error' || error.code === 'timeout') {
        dispatch(reachabilityChanged({ isOffline: true }));
        dispatch(uploadInterrupted());
        return 'stopped';
      }
      dispatch(uploadFailed({ error }));
      return 'failed';
    }
  };
}

/** Returns the draft to the Composer. Rejects when the server's post cannot be deleted. */
export function cancelUpload(): AppThunk {
  return async (dispatch, getState) => {
    const postId = selectUpload(getState())?.submission.postId;
    if (postId) {
      const { error } = await dispatch(deletePost.initiate(postId));
      if (error && error.code !== 'not_found') throw error;
    }
    dispatch(uploadEnded());
  };
}

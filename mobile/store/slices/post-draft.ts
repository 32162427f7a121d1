import { MAX_POST_PHOTOS } from '@eloba/contract/posts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalFile } from '@/lib/upload/file-store';
import { rootReducer, type RootState } from '../root-reducer';

export interface PostDraft {
  kind: 'photos' | 'video';
  files: LocalFile[];
  caption: string;
  soundId: string | null;
  soundStartSec: number;
  groupId: string | null;
  allowsOriginalSound: boolean;
}

const initialState: PostDraft = {
  kind: 'photos',
  files: [],
  caption: '',
  soundId: null,
  soundStartSec: 0,
  groupId: null,
  allowsOriginalSound: true,
};

/** The post that the Composer edits. It is kept until the post is live. */
const postDraftSlice = createSlice({
  name: 'postDraft',
  initialState,
  reducers: {
    postDraftChanged: (draft, action: PayloadAction<Partial<PostDraft>>) => ({
      ...draft,
      ...action.payload,
    }),
    postDraftCleared: () => initialState,
    draftFilesAdded(draft, { payload }: PayloadAction<Pick<PostDraft, 'kind' | 'files'>>) {
      const canAppend = draft.kind === 'photos' && payload.kind === 'photos';
      draft.kind = payload.kind;
      draft.files = [...(canAppend ? draft.files : []), ...payload.files].slice(0, MAX_POST_PHOTOS);
    },
    draftFileRemoved(draft, action: PayloadAction<LocalFile>) {
      draft.files = draft.files.filter(({ path }) => path !== action.payload.path);
    },
    draftFileMoved(draft, { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      draft.files.splice(payload.toIndex, 0, ...draft.files.splice(payload.fromIndex, 1));
    },
    draftSoundChosen(draft, action: PayloadAction<string | null>) {
      if (draft.soundId !== action.payload) draft.soundStartSec = 0;
      draft.soundId = action.payload;
    },
  },
  selectors: {
    selectPostDraft: (draft) => draft,
    /** A sound or an audience alone is not worth keeping. */
    selectHasDraftContent: (draft) => draft.files.length > 0 || draft.caption.trim() !== '',
    selectCanOfferOriginalSound: ({ kind, files, soundId, groupId }) =>
      kind === 'video' && files.length > 0 && !soundId && !groupId,
  },
}).injectInto(rootReducer);

export const {
  postDraftChanged,
  postDraftCleared,
  draftFilesAdded,
  draftFileRemoved,
  draftFileMoved,
  draftSoundChosen,
} = postDraftSlice.actions;
export const { selectPostDraft, selectHasDraftContent, selectCanOfferOriginalSound } =
  postDraftSlice.getSelectors(
    (state: RootState & { postDraft?: PostDraft }) => state.postDraft ?? initialState,
  );

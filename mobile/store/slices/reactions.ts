import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Reaction, ReactionName } from '../api/posts-api';
import { rootReducer, type RootState } from '../root-reducer';

type ReactionsState = Record<string, Partial<Record<ReactionName, boolean>>>;

/** The likes and saves made in this session. They overlay cached posts, so no list re-renders. */
const reactionsSlice = createSlice({
  name: 'reactions',
  initialState: {} as ReactionsState,
  reducers: {
    reactionChanged(state, { payload }: PayloadAction<Reaction>) {
      state[payload.postId] = { ...state[payload.postId], [payload.name]: payload.isActive };
    },
  },
}).injectInto(rootReducer);

export const { reactionChanged } = reactionsSlice.actions;

export function selectReactions(state: RootState & { reactions?: ReactionsState }, postId: string) {
  return state.reactions?.[postId];
}

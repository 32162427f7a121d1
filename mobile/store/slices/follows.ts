import { createSlice } from '@reduxjs/toolkit';
import { peopleApi } from '../api/people-api';
import { rootReducer } from '../root-reducer';

/** Changes made on this device, by user id. They override the value in every cached list. */
type FollowChanges = Record<string, { isFollowing: boolean; isPending: boolean }>;

const initialState: FollowChanges = {};
const { setFollowing, setBlocked, getProfile } = peopleApi.endpoints;

const followsSlice = createSlice({
  name: 'follows',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(setFollowing.matchPending, (state, { meta }) => {
        const { userId, isFollowing } = meta.arg.originalArgs;
        state[userId] = { isFollowing, isPending: true };
      })
      .addMatcher(setFollowing.matchFulfilled, (state, { meta }) => {
        const { userId, isFollowing } = meta.arg.originalArgs;
        state[userId] = { isFollowing, isPending: false };
      })
      .addMatcher(setFollowing.matchRejected, (state, { meta }) => {
        const { userId, isFollowing } = meta.arg.originalArgs;
        state[userId] = { isFollowing: !isFollowing, isPending: false };
      })
      .addMatcher(setBlocked.matchFulfilled, (state, { meta }) => {
        state[meta.arg.originalArgs.userId] = { isFollowing: false, isPending: false };
      })
      .addMatcher(getProfile.matchFulfilled, (state, { payload }) => {
        const change = state[payload.id];
        if (change && !change.isPending) change.isFollowing = payload.isFollowing;
      }),
});

export const selectFollowChange = rootReducer
  .inject(followsSlice)
  .selector((state, userId: string) => state.follows[userId]);

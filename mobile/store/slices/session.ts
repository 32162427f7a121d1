import type { Account } from '@eloba/contract/people';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppError } from '@/lib/api/app-error';

interface SessionState {
  isRestored: boolean;
  account: Account | null;
  /** Why the server ended the last session. */
  endReason: AppError | null;
}

const initialState: SessionState = { isRestored: false, account: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<Account>) => ({
      isRestored: true,
      account: action.payload,
      endReason: null,
    }),
    accountUpdated(state, action: PayloadAction<Account>) {
      if (state.account?.id === action.payload.id) state.account = action.payload;
    },
    /** The server refused the token, over HTTP or the socket. */
    sessionRefused(state, action: PayloadAction<AppError>) {
      if (state.account && action.payload.code === 'account_banned') state.account.banned = true;
    },
    sessionEnded: (_state, action: PayloadAction<AppError | null>) => ({
      isRestored: true,
      account: null,
      endReason: action.payload,
    }),
  },
  selectors: {
    selectAccount: (state) => state.account,
  },
});

export const { sessionStarted, accountUpdated, sessionRefused, sessionEnded } =
  sessionSlice.actions;
export const { selectAccount } = sessionSlice.selectors;

import { isAnyOf } from '@reduxjs/toolkit';
import { writeRecord } from '@/lib/storage/versioned-storage';
import { accountApi } from '../api/account-api';
import { startListening } from '../listeners';
import { preferencesChanged } from '../slices/preferences';
import { accountUpdated, sessionRefused, sessionStarted } from '../slices/session';
import { accountRecord, endSession } from '../thunks/session';

const { getAccount, updateAccount } = accountApi.endpoints;
const isAccountResponse = isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled);

startListening({
  matcher: isAccountResponse,
  effect(action, { dispatch }) {
    if (isAccountResponse(action)) dispatch(accountUpdated(action.payload));
  },
});

startListening({
  matcher: isAnyOf(sessionStarted, accountUpdated),
  async effect(_action, { getState, dispatch }) {
    const { session, preferences } = getState();
    if (!session.account) return;
    const { isOnboarded, language } = session.account;
    if (isOnboarded && language !== preferences.language) {
      dispatch(preferencesChanged({ language }));
    }
    await writeRecord(accountRecord, session.account);
  },
});

// A banned member keeps the token, because they may still delete the account.
startListening({
  actionCreator: sessionRefused,
  async effect({ payload }, { dispatch }) {
    if (payload.code === 'unauthenticated') await dispatch(endSession(payload));
  },
});

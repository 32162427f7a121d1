import { isAnyOf } from '@reduxjs/toolkit';
import { realtime } from '@/lib/realtime/realtime';
import { writeRecord } from '@/lib/storage/versioned-storage';
import { accountApi } from '../api/account-api';
import { startListening } from '../listeners';
import { accountUpdated, sessionRefused, sessionStarted } from '../slices/session';
import { accountRecord, endSession } from '../thunks/session';

const { getAccount, updateAccount, getBanStatus } = accountApi.endpoints;
const isAccountResponse = isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled);

startListening({
  matcher: isAccountResponse,
  effect(action, { dispatch }) {
    if (isAccountResponse(action)) dispatch(accountUpdated(action.payload));
  },
});

startListening({
  matcher: isAnyOf(sessionStarted, accountUpdated),
  async effect(_action, { getState, getOriginalState }) {
    const { account } = getState().session;
    if (!account) return;
    // A socket that was refused during a ban has stopped retrying.
    if (getOriginalState().session.account?.banned && !account.banned) realtime.reconnect();
    await writeRecord(accountRecord, account);
  },
});

// The language switches on the device first. The account, whose language the server writes in,
// follows at once or, when offline, after its next refresh.
startListening({
  predicate: (action, state, previousState) =>
    accountUpdated.match(action) ||
    state.preferences.language !== previousState.preferences.language,
  async effect(_action, { getState, dispatch }) {
    const { account } = getState().session;
    const { language } = getState().preferences;
    if (!account?.isOnboarded || account.language === language) return;
    await dispatch(updateAccount.initiate({ language }, { track: false }));
  },
});

// A banned member keeps the token, because they may still delete the account.
startListening({
  actionCreator: sessionRefused,
  async effect({ payload }, { dispatch }) {
    if (payload.code === 'unauthenticated') await dispatch(endSession(payload));
  },
});

startListening({
  predicate: (action) => getBanStatus.matchFulfilled(action) && !action.payload.banned,
  async effect(_action, { dispatch }) {
    await dispatch(getAccount.initiate(undefined, { subscribe: false, forceRefetch: true }));
  },
});

import type { Session } from '@eloba/contract/auth';
import type { Account } from '@eloba/contract/people';
import { Image } from 'expo-image';
import type { AppError } from '@/lib/api/app-error';
import { httpClient, setAccessToken } from '@/lib/api/http-client';
import {
  readToken,
  queueTokenRevocation,
  revokePendingTokens,
  writeToken,
} from '@/lib/api/token-store';
import { realtime } from '@/lib/realtime/realtime';
import { getServices } from '@/lib/services';
import { deleteAccountData } from '@/lib/storage/account-storage';
import { closeReadCache, openReadCache } from '@/lib/storage/read-cache';
import { deleteRecord, readRecord, type StorageRecord } from '@/lib/storage/versioned-storage';
import { baseApi } from '../api/base-api';
import type { AppThunk } from '../root-reducer';
import { reachabilityChanged } from '../slices/connection';
import { preferencesChanged, preferencesRecord } from '../slices/preferences';
import { sessionEnded, sessionRefused, sessionStarted } from '../slices/session';

/** The last known account, so that the app opens without a network. */
export const accountRecord: StorageRecord<Account> = { key: 'account' };

function startSession({ token, user }: Session): AppThunk<void> {
  return (dispatch) => {
    setAccessToken(token);
    openReadCache(user.id);
    dispatch(sessionStarted(user));
    realtime.open(token, {
      onUnreachable: () => dispatch(reachabilityChanged({ isOffline: true })),
      onRefused: (error) => dispatch(sessionRefused(error)),
    });
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch) => {
    const { reportError } = getServices();
    // An unreadable keystore must lead to sign-in, not to an endless splash screen.
    const [preferences, user, token] = await Promise.all([
      readRecord(preferencesRecord).catch(reportError),
      readRecord(accountRecord).catch(reportError),
      readToken().catch(reportError),
    ]);
    if (preferences) dispatch(preferencesChanged(preferences));
    else if (user?.isOnboarded) dispatch(preferencesChanged({ language: user.language }));
    if (token && user) dispatch(startSession({ token, user }));
    else dispatch(sessionEnded(null));
    // The iOS keychain keeps the token of an app that was deleted and installed again.
    if (token && !user) await queueTokenRevocation().catch(reportError);
    revokePendingTokens().catch(reportError);
  };
}

export function signIn(session: Session): AppThunk {
  return async (dispatch) => {
    await writeToken(session.token);
    const { isOnboarded, language } = session.user;
    if (isOnboarded) dispatch(preferencesChanged({ language }));
    dispatch(startSession(session));
  };
}

/** Signs out: revokes the token and deletes everything that the account stored on the device. */
export function endSession(reason: AppError | null = null): AppThunk {
  return async (dispatch, getState) => {
    const { account } = getState().session;
    if (!account) return;
    realtime.close();
    setAccessToken(null);
    const cacheClosed = closeReadCache();
    dispatch(sessionEnded(reason));

    await Promise.all([queueTokenRevocation(), deleteRecord(accountRecord), cacheClosed]);
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      deleteAccountData(account.id),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
      getServices().clearMediaCache().catch(getServices().reportError),
    ]);
    await revokePendingTokens();
  };
}

export function deleteAccount(): AppThunk {
  return async (dispatch, getState) => {
    await httpClient.delete('/me');
    // The dropped socket can end the session first, leaving an error for the sign-in screen.
    if (getState().session.account) await dispatch(endSession());
    else dispatch(sessionEnded(null));
  };
}

import type { HelpRequest } from '@eloba/contract/help';
import { isRetryableError, toAppError } from '@/lib/api/app-error';
import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services';
import { buildUnsentKey, listStorageKeys } from '@/lib/storage/account-storage';
import { deleteRecord, readRecord, writeRecord } from '@/lib/storage/versioned-storage';
import { showToast } from '@/lib/toast';
import { helpApi } from '../api/help-api';
import type { AppThunk, RootState } from '../root-reducer';
import {
  selectUnsentRequests,
  type UnsentHelpRequest,
  unsentRequestRemoved,
  unsentRequestsAdded,
  unsentRequestUpdated,
} from '../slices/help-outbox';
import { selectAccount } from '../slices/session';

function selectKeyPrefix(state: RootState): string {
  return buildUnsentKey(selectAccount(state)?.id ?? '', 'help/');
}

export function discardUnsentRequest(id: string): AppThunk {
  return async (dispatch, getState) => {
    dispatch(unsentRequestRemoved(id));
    await deleteRecord({ key: selectKeyPrefix(getState()) + id }).catch(getServices().reportError);
  };
}

/** Resolves with the created request, or with undefined when it stays in the outbox. */
export function sendUnsentRequest({
  id,
  input,
}: UnsentHelpRequest): AppThunk<Promise<HelpRequest | undefined>> {
  return async (dispatch) => {
    dispatch(unsentRequestUpdated({ id, changes: { isSending: true } }));
    const { data: request, error } = await dispatch(
      helpApi.endpoints.createHelpRequest.initiate({ ...input, clientId: id }, { track: false }),
    );
    if (request) {
      await dispatch(discardUnsentRequest(id));
      showToast(i18n.t('help.sent'));
    } else {
      dispatch(
        unsentRequestUpdated({ id, changes: { isSending: false, error: toAppError(error) } }),
      );
    }
    return request;
  };
}

/** Stores the request before its first attempt, so that it survives the app being closed. */
export function queueHelpRequest(unsent: UnsentHelpRequest): AppThunk {
  return async (dispatch, getState) => {
    dispatch(unsentRequestsAdded([unsent]));
    // A full disk must not keep the request from being sent.
    await writeRecord({ key: selectKeyPrefix(getState()) + unsent.id }, unsent).catch(
      getServices().reportError,
    );
  };
}

/** Sends the requests whose last failure can pass by itself. A refused one waits for the member. */
export function retryUnsentRequests(): AppThunk {
  return async (dispatch, getState) => {
    const retryableRequests = selectUnsentRequests(getState()).filter(
      ({ error, isSending }) => !isSending && isRetryableError(error),
    );
    await Promise.all(retryableRequests.map((unsent) => dispatch(sendUnsentRequest(unsent))));
  };
}

export function restoreHelpOutbox(): AppThunk {
  return async (dispatch, getState) => {
    for (const key of await listStorageKeys(selectKeyPrefix(getState()))) {
      const unsent = await readRecord<UnsentHelpRequest>({ key });
      if (unsent) dispatch(unsentRequestsAdded([{ ...unsent, error: { code: 'network_error' } }]));
    }
    await dispatch(retryUnsentRequests());
  };
}

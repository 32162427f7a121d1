import type { CreateHelpRequestInput } from '@eloba/contract/help';
import { createEntityAdapter, createSlice, type WithSlice } from '@reduxjs/toolkit';
import type { AppError } from '@/lib/api/app-error';
import { rootReducer, type RootState } from '../root-reducer';

export interface UnsentHelpRequest {
  /** Sent as `clientId`, so that a retry creates no second request. */
  id: string;
  input: CreateHelpRequestInput;
  /** The country whose emergency number is offered while the request is unsent. */
  countryCode: string;
  /** Why the last attempt failed. Undefined during the first attempt. */
  error?: AppError;
  isSending?: boolean;
}

const adapter = createEntityAdapter<UnsentHelpRequest>();

const helpOutboxSlice = createSlice({
  name: 'helpOutbox',
  initialState: adapter.getInitialState(),
  reducers: {
    unsentRequestsAdded: adapter.addMany,
    unsentRequestUpdated: adapter.updateOne,
    unsentRequestRemoved: adapter.removeOne,
  },
  selectors: { selectAll: adapter.getSelectors().selectAll },
}).injectInto(rootReducer);

export const { unsentRequestsAdded, unsentRequestUpdated, unsentRequestRemoved } =
  helpOutboxSlice.actions;

export function selectUnsentRequests(
  state: RootState & Partial<WithSlice<typeof helpOutboxSlice>>,
) {
  return helpOutboxSlice.selectors.selectAll(state);
}

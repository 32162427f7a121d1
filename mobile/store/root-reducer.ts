import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { reduceApiState } from './restorable-api-reducer';
import { connectionSlice } from './slices/connection';
import { preferencesSlice } from './slices/preferences';
import { sessionSlice } from './slices/session';

/** An area adds its slice with `slice.injectInto(rootReducer)`. Signing out resets those slices. */
export const rootReducer = combineSlices(sessionSlice, preferencesSlice, connectionSlice, {
  api: reduceApiState,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;

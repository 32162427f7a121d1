import './effects/preferences';
import './effects/query-persistence';
import './effects/session';
import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from './api/base-api';
import { listenerMiddleware } from './listeners';
import { rootReducer, type RootState } from './root-reducer';
import { sessionEnded } from './slices/session';

function reduceAppState(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !sessionEnded.match(action)) return rootReducer(state, action);
  const { session, preferences, connection, api } = state;
  return rootReducer({ session, preferences, connection, api }, action);
}

export function createAppStore() {
  return configureStore({
    reducer: reduceAppState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });
}

import { createListenerMiddleware } from '@reduxjs/toolkit';
import { getServices } from '@/lib/services';
import type { AppDispatch, RootState } from './root-reducer';

export const listenerMiddleware = createListenerMiddleware({
  onError: (error) => getServices().reportError(error),
});

export const startListening = listenerMiddleware.startListening.withTypes<RootState, AppDispatch>();

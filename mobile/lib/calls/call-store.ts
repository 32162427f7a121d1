import { configureStore, Tuple } from '@reduxjs/toolkit';
import { reduceCall } from './call-state';

/** Separate from the app's store, because a call holds live media tracks. */
export const callStore = configureStore({
  reducer: reduceCall,
  middleware: () => new Tuple(),
  devTools: false,
});

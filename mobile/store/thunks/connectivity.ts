import { setupListeners } from '@reduxjs/toolkit/query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { revokePendingTokens } from '@/lib/api/token-store';
import { connectedEvent, realtime } from '@/lib/realtime/realtime';
import { getServices } from '@/lib/services';
import { startListening } from '../listeners';
import type { AppThunk } from '../root-reducer';
import { reachabilityChanged, selectIsOffline } from '../slices/connection';

const PROBE_DELAY_MS = 2000;

/**
 * Keeps `isOffline` current and refetches open queries when the server is back. The socket's own
 * reconnection is the probe, so nothing polls. Returns a function that stops monitoring.
 */
export function monitorConnectivity(): AppThunk<() => void> {
  return (dispatch, getState) =>
    setupListeners(dispatch, (_dispatch, { onOnline }) => {
      const isOffline = () => selectIsOffline(getState());

      const stopReachabilityListener = startListening({
        predicate: (_action, state, previousState) => state.connection !== previousState.connection,
        async effect(_action, { delay }) {
          if (!isOffline()) return void dispatch(onOnline());
          await delay(PROBE_DELAY_MS);
          if (isOffline() && realtime.isConnected()) realtime.reconnect();
        },
      });
      const stopSocketListener = realtime.subscribe(connectedEvent, () => {
        dispatch(reachabilityChanged({ isOffline: false }));
      });

      const resumeConnection = () => {
        if (isOffline() || !realtime.isConnected()) realtime.reconnect();
        revokePendingTokens().catch(getServices().reportError);
      };
      const networkSubscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) resumeConnection();
        else dispatch(reachabilityChanged({ isOffline: true }));
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') resumeConnection();
      });

      return () => {
        stopReachabilityListener();
        stopSocketListener();
        networkSubscription.remove();
        appStateSubscription.remove();
      };
    });
}

import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';
import { getServices } from '../services';

interface OngoingCallModule {
  start(notificationTitle: string): Promise<void>;
  stop(): Promise<void>;
}

// Timers run in the background while a task is pending. The service finishes this one when it stops.
AppRegistry.registerHeadlessTask('OngoingCall', () => () => new Promise(() => {}));

/**
 * Starts the foreground service in modules/ongoing-call, without which a locked Android phone
 * silences the microphone and pauses JavaScript timers. Returns the function that stops it.
 */
export function startOngoingCallService(notificationTitle: string): () => void {
  const nativeModule = requireNativeModule<OngoingCallModule>('OngoingCall');
  const { reportError } = getServices();
  nativeModule.start(notificationTitle).catch(reportError);
  return () => void nativeModule.stop().catch(reportError);
}

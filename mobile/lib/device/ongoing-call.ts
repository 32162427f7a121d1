import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';
import { getServices } from '../services';

interface OngoingCallModule {
  start(notificationTitle: string): Promise<void>;
}

let callEnd = Promise.resolve();

// The service in modules/ongoing-call runs this task, and stops itself when the task ends.
AppRegistry.registerHeadlessTask('OngoingCall', () => () => callEnd);

/**
 * Starts Android's foreground service, without which a locked phone silences the microphone and
 * pauses JavaScript timers. Returns the function that stops it.
 */
export function startOngoingCallService(notificationTitle: string): () => void {
  let endCall: () => void;
  callEnd = new Promise((resolve) => {
    endCall = resolve;
  });
  requireNativeModule<OngoingCallModule>('OngoingCall')
    .start(notificationTitle)
    .catch(getServices().reportError);
  return () => endCall();
}

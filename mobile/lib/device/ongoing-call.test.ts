import { requireNativeModule } from 'expo';
import { installTestServices } from '@/test/test-services';
import { startOngoingCallService } from './ongoing-call';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

it('stops the native service when the call ends', () => {
  installTestServices();
  const nativeModule = { start: async () => {}, stop: jest.fn(async () => {}) };
  requireNativeModule.mockReturnValue(nativeModule);

  const stopService = startOngoingCallService('Call in progress');
  expect(nativeModule.stop).not.toHaveBeenCalled();
  stopService();
  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

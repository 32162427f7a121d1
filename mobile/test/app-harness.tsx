import './native-modules';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { type Account, accountSchema } from '@eloba/contract/people';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Provider } from 'react-redux';
import { httpClient } from '@/lib/api/http-client';
import { writeToken } from '@/lib/api/token-store';
import { createDeviceServices } from '@/lib/device/device-services';
import { setServices } from '@/lib/services';
import { writeRecord } from '@/lib/storage/versioned-storage';
import { createAppStore } from '@/store';
import { accountRecord } from '@/store/thunks/session';
import { createRealtimeEmitter } from './realtime-emitter';
import { createSample, SAMPLE_ID, SAMPLE_RESPONSES } from './sample-responses';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');
const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

export const ROUTE_FILES = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx'))
  .sort();

export const loadRoute = (fileName: string) =>
  jest.requireActual(path.join(ROUTES_DIRECTORY, fileName));

// Loading every route here keeps the time of Babel's first run out of the test timeout.
ROUTE_FILES.forEach(loadRoute);

/** On Android, the router restores its last state when it is given the same context again. */
function createRouteContext() {
  return Object.assign((fileName: string) => loadRoute(fileName), {
    keys: () => ROUTE_FILES.map((fileName) => `./${fileName}`),
  });
}

/** Runs the requests, timers and layout passes that follow a change. Needs fake timers. */
export async function settleApp(): Promise<void> {
  for (let passIndex = 0; passIndex < 4; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  const measuredViews = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout && (props.className || props.role),
  );
  for (const view of measuredViews) {
    fireEvent(view, 'layout', { nativeEvent: { layout: SCREEN_LAYOUT } });
  }
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Starts the whole app at `url` on the device services, with sample replies for a server. */
export async function renderApp(
  url: string,
  accountFields: Partial<Account> | null = {},
  records: Record<string, unknown> = {},
) {
  const account = {
    ...createSample(accountSchema),
    ...{ language: 'en', role: 'moderator', isOnboarded: true, ...accountFields },
  };
  const responses = { ...SAMPLE_RESPONSES, '/me': account };
  const errors: unknown[] = [];
  const socket = createRealtimeEmitter(() => ({}));

  httpClient.defaults.adapter = async (config) => {
    // Writes stay pending.
    if (config.method !== 'get') return new Promise(() => {});
    const data = responses[config.url.replace(SAMPLE_ID, ':id')];
    if (!data) errors.push(`SAMPLE_RESPONSES has no entry for ${config.url}.`);
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  jest.spyOn(console, 'error').mockImplementation((...message) => errors.push(message.join(' ')));
  process.env.EXPO_PUBLIC_API_URL = 'https://api.eloba.test';
  setServices({
    ...createDeviceServices(),
    connectRealtime: socket.connectRealtime,
    reportError: (error) => errors.push(error),
  });

  await AsyncStorage.clear();
  for (const [key, value] of Object.entries(records)) await writeRecord({ key }, value);
  if (accountFields) await Promise.all([writeToken('token'), writeRecord(accountRecord, account)]);

  render(
    <Provider store={createAppStore()}>
      <ExpoRoot context={createRouteContext()} location={url} />
    </Provider>,
  );
  await settleApp();
  return { errors, socket };
}

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildUnsentKey } from '@/lib/storage/account-storage';
import { loadRoute, renderApp, ROUTE_FILES } from '../app-harness';
import { SAMPLE_ID } from '../sample-responses';

const SUBMITTED_POST = { draft: { caption: 'Novruz' }, submission: { clientId: SAMPLE_ID } };

// A route that is not listed opens at its own path for a moderator, and fails if it cannot.
const SPECIAL_CASES = {
  '(auth)/code.tsx': { account: null, query: '?address=aysel@example.com' },
  '(auth)/sign-in.tsx': { account: null },
  'banned.tsx': { account: { banned: true } },
  'events/new.tsx': { query: `?groupId=${SAMPLE_ID}` },
  'onboarding.tsx': { account: { isOnboarded: false } },
  'posts/upload.tsx': { records: { [buildUnsentKey(SAMPLE_ID, 'post')]: SUBMITTED_POST } },
};

const SCREEN_FILES = ROUTE_FILES.filter((fileName) => !fileName.endsWith('_layout.tsx'));

function getRoutePath(fileName: string): string {
  return `/${fileName.replace(/\(\w+\)\/|\/?index|\.tsx/g, '').replace(/\[\w+\]/, SAMPLE_ID)}`;
}

beforeEach(() => jest.useFakeTimers());

test.each(SCREEN_FILES)('%s mounts and unmounts without errors', async (fileName) => {
  const { account, records, query = '' } = SPECIAL_CASES[fileName] ?? {};
  const { errors } = await renderApp(getRoutePath(fileName) + query, account, records);
  const RouteScreen = loadRoute(fileName).default;
  const screenCount = screen.UNSAFE_queryAllByType(RouteScreen).length;
  screen.unmount();

  expect({ errors, screenCount }).toEqual({ errors: [], screenCount: 1 });
});

test.each([
  ['/', 'VideoView'],
  ['/posts/camera', 'CameraView'],
  ['/money', 'RNSVGSvgView'],
])('%s reaches its %s', async (url, viewName) => {
  await renderApp(url);

  expect(JSON.stringify(screen.toJSON(), ['type', 'children'])).toContain(`"${viewName}`);
});

test('without a Google Maps key, only iOS shows a map', async () => {
  await renderApp(`/help/${SAMPLE_ID}`);

  expect(screen.UNSAFE_root.findAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('a list renders its rows', async () => {
  await renderApp('/notifications');

  expect(screen.getByText('body')).toBeOnTheScreen();
});

import type { Account } from '@eloba/contract/people';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { httpClient } from '@/lib/api/http-client';
import type { Alert } from '@/lib/notifications/alerts';
import { createAppStore } from '@/store';
import { sessionStarted } from '@/store/slices/session';
import { raiseAlert } from '@/store/thunks/alerts';
import { installTestServices } from '@/test/test-services';
import { NotificationsRuntime } from './notifications-runtime';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, usePathname: () => '/more' }));

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const ALERT: Alert = { category: 'events', title: 'You have a seat', body: '', path: '/events/1' };

function showAlert(fields: Partial<Alert> = {}) {
  const store = createAppStore();
  store.dispatch(sessionStarted({ id: 'member', mutedCategories: ['social'] } as Account));
  render(
    <Provider store={store}>
      <SafeAreaInsetsContext value={INSETS}>
        <NotificationsRuntime />
      </SafeAreaInsetsContext>
    </Provider>,
  );
  act(() => store.dispatch(raiseAlert({ ...ALERT, ...fields })));
}

const pressBanner = () => act(async () => fireEvent.press(screen.getByText(ALERT.title)));

describe('without a PushService', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    jest.spyOn(httpClient, 'request').mockResolvedValue({ data: '' });
    installTestServices({ push: null });
  });

  it('opens the target of a pressed banner', async () => {
    showAlert();
    await pressBanner();
    expect(router.push).toHaveBeenCalledWith(ALERT.path);
  });

  it('does not open a path outside the app', async () => {
    showAlert({ path: '//example.com' });
    await pressBanner();
    expect(router.push).not.toHaveBeenCalled();
  });

  it('shows no banner for a muted category', () => {
    showAlert({ category: 'social' });
    expect(screen.queryByText(ALERT.title)).toBeNull();
  });

  it('shows no banner on its own target screen', () => {
    showAlert({ path: '/more' });
    expect(screen.queryByText(ALERT.title)).toBeNull();
  });

  it('announces no banner on its own target screen', () => {
    showAlert({ path: '/more' });
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it.each([
    ['events', 0],
    ['help', 1],
  ] as const)('for category %s, shows %i banners after a minute', (category, bannerCount) => {
    showAlert({ category });
    act(() => jest.advanceTimersByTime(60_000));
    expect(screen.queryAllByText(ALERT.title)).toHaveLength(bannerCount);
  });
});

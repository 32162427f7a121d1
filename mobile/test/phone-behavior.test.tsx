import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import { readToken, writeToken } from '@/lib/api/token-store';
import { requestConfirmation } from '@/lib/confirmation';
import { renderApp, settleApp } from './app-harness';

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleApp();
}

async function pushRoute(path: string) {
  act(() => router.push(path));
  await settleApp();
}

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

// A sheet warns that its scroll view has no native handle, which the test renderer never creates.
jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => jest.useFakeTimers());

describe('a sheet', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  beforeEach(async () => {
    await renderApp('/settings');
    await pressButton(/Language/);
    expect(queryHeading('Language')).toBeOnTheScreen();
  });

  test('hides the screen from screen readers', () => {
    expect(queryHeading('Settings')).toBeNull();
  });

  test("closes on Android's back button", async () => {
    const [, handleBack] = addBackListener.mock.lastCall;
    act(() => void handleBack());
    await settleApp();

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('does not cover a screen that is pushed after it', async () => {
    await pushRoute('/notifications');

    expect(queryHeading('Notifications')).toBeOnTheScreen();
  });
});

test('the sheet of a field hides its parent sheet from screen readers', async () => {
  await renderApp('/marketplace');
  await pressButton(/^Filter/);
  await pressButton(/^City/);

  expect(queryHeading('City')).toBeOnTheScreen();
  expect(queryHeading('Filters')).toBeNull();
});

describe('a confirmation', () => {
  beforeEach(() => renderApp('/settings'));

  test('hides the screen from screen readers', async () => {
    await pressButton('Sign out');

    expect(queryHeading('Settings')).toBeNull();
  });

  test('closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressButton('Sign out');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('is declined when another one replaces it', async () => {
    const handleAnswer = jest.fn();
    act(() => void requestConfirmation({ title: 'First', confirmLabel: 'OK' }).then(handleAnswer));
    await act(async () => void requestConfirmation({ title: 'Second', confirmLabel: 'OK' }));

    expect(handleAnswer).toHaveBeenCalledWith(false);
  });
});

test('an invalid form is announced to screen readers', async () => {
  await renderApp('/sign-in', null);
  await pressButton(/code/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Some details are not right'),
  );
});

test('the camera stops under another screen', async () => {
  await renderApp('/posts/camera');
  await pushRoute('/notifications');

  expect(screen.UNSAFE_root.findAllByType('CameraView')).toHaveLength(0);
});

test('a token that outlived a reinstallation is removed', async () => {
  await renderApp('/sign-in', null);
  screen.unmount();
  await writeToken('earlier-token');
  await renderApp('/sign-in', null);

  expect(await readToken()).toBeNull();
});

test('a screen that throws is replaced by the crash screen', async () => {
  await renderApp('/more', { displayName: null });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

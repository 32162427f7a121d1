import { typingEvent } from '@eloba/contract/chats';
import { messageNewEvent } from '@eloba/contract/messages';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { httpClient } from '@/lib/api/http-client';
import { renderApp, settleApp } from './app-harness';
import { SAMPLE_ID, SAMPLE_RESPONSES } from './sample-responses';

const THREAD_URL = `/chats/${SAMPLE_ID}`;

// React gives a component a new props object whenever its parent renders it.
function listPropsOfLists() {
  const lists = screen.UNSAFE_root.findAll(({ props }) => props.renderItem && props.data?.length);
  expect(lists.length).toBeGreaterThan(0);
  return lists.map(({ props }) => props);
}

/** Counts the lists and pagers that `action` renders again, before a search field's debounce ends. */
async function countRenderedLists(action: () => void): Promise<number> {
  const previousProps = listPropsOfLists();
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(100));
  return listPropsOfLists().filter((props) => !previousProps.includes(props)).length;
}

async function openScreen(url: string) {
  const { socket } = await renderApp(url, { id: 'viewer' });
  if (url.startsWith('/chats')) act(socket.connect);
  for (let index = 0; index < 2; index++) await act(() => jest.advanceTimersByTimeAsync(500));
  return socket;
}

beforeEach(() => jest.useFakeTimers());

it('does not render the feed for a like', async () => {
  await openScreen('/');
  const likeButton = screen.getByLabelText('Like: 1');
  expect(await countRenderedLists(() => fireEvent.press(likeButton))).toBe(0);
  expect(screen.getByLabelText(/^Unlike/)).toBeOnTheScreen();
});

it.each([
  [THREAD_URL, 'Message'],
  ['/chats', 'Search chats'],
  ['/communities', 'Search cities'],
  ['/marketplace', /^Search/],
])('does not render the list at %s for a keystroke', async (url, label) => {
  await openScreen(url);
  const input = screen.getByLabelText(label);
  expect(await countRenderedLists(() => fireEvent.changeText(input, 'S'))).toBe(0);
  expect(input).toHaveDisplayValue('S');
});

it('renders neither the comments nor the feed for a keystroke in a comment', async () => {
  // The sheet's list warns that it has no native scroll view.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await openScreen('/');
  fireEvent.press(screen.getByLabelText(/^Comments/));
  await settleApp();
  const input = screen.getByLabelText(/^Add (a )?comment/);
  expect(await countRenderedLists(() => fireEvent.changeText(input, 'S'))).toBe(0);
  expect(input).toHaveDisplayValue('S');
});

it.each([THREAD_URL, '/chats'])(
  'does not render the list at %s for a typing event',
  async (url) => {
    const socket = await openScreen(url);
    const typist = { threadId: SAMPLE_ID, userId: SAMPLE_ID, displayName: 'Rauf' };
    expect(await countRenderedLists(() => socket.emit(typingEvent.name, typist))).toBe(0);
    expect(screen.getByText(/typing/i)).toBeOnTheScreen();
  },
);

it('renders the thread for a new message', async () => {
  const socket = await openScreen(THREAD_URL);
  const [firstMessage] = SAMPLE_RESPONSES['/threads/:id/changes'].messages;
  const message = { ...firstMessage, seq: 2, clientId: 'second' };
  const listCount = await countRenderedLists(() => socket.emit(messageNewEvent.name, message));
  expect(listCount).toBeGreaterThan(0);
});

it('refetches the overview but not the cities on a return to Communities', async () => {
  await openScreen('/communities');
  fireEvent.press(screen.getByLabelText('More'));
  await settleApp();
  const sendRequest = jest.spyOn(httpClient, 'request');
  fireEvent.press(screen.getByLabelText('Communities'));
  await settleApp();
  expect(sendRequest.mock.calls).toMatchObject([
    [{ url: '/groups', params: { joined: true } }],
    [{ url: '/events' }],
  ]);
});

import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { httpClient } from '@/lib/api/http-client';
import { createAppStore } from '@/store';
import { useListNotificationsInfiniteQuery } from '@/store/api/notifications-api';
import { installTestServices } from '@/test/test-services';
import { PagedList } from './paged-list';

jest.mock('./list', () => ({ List: 'List' }));
jest.useFakeTimers();

function Inbox() {
  return <PagedList query={useListNotificationsInfiniteQuery()} />;
}

function Inboxes({ listKeys }: { listKeys: string[] }) {
  return listKeys.map((key) => <Inbox key={key} />);
}

function runAndSettle(action: () => unknown) {
  act(() => void action());
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderTenPages() {
  installTestServices();
  const store = createAppStore();
  const adapter = jest.fn(async (config) => {
    const id = `${config.params.cursor}+`;
    return { config, status: 200, data: { items: [{ id }], nextCursor: id } };
  });
  httpClient.defaults.adapter = adapter;
  render(<Inboxes listKeys={['first']} />, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  for (let index = 0; index < 10; index++) await runAndSettle(screen.root.props.onEndReached);
  expect(screen.root.props.data).toHaveLength(10);
  return adapter.mockClear();
}

it('fetches one page on pull to refresh', async () => {
  const adapter = await renderTenPages();
  await runAndSettle(screen.root.props.onRefresh);
  expect(adapter).toHaveBeenCalledTimes(1);
});

it('fetches three pages when a long list reopens', async () => {
  const adapter = await renderTenPages();
  await runAndSettle(() => screen.rerender(<Inboxes listKeys={['reopened']} />));
  expect(adapter).toHaveBeenCalledTimes(3);
});

it('keeps its pages when another list of the same query unmounts', async () => {
  await renderTenPages();
  await runAndSettle(() => screen.rerender(<Inboxes listKeys={['first', 'second']} />));
  await runAndSettle(() => screen.rerender(<Inboxes listKeys={['first']} />));
  expect(screen.root.props.data).toHaveLength(10);
});

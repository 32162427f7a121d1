import { httpClient } from '@/lib/api/http-client';
import { installTestServices } from '@/test/test-services';
import { createAppStore } from '..';
import { changeReaction } from './reactions';

jest.useFakeTimers();

it.each([
  [2, ['put', 'delete']],
  [5, ['put']],
])('sends %i quick taps as the requests %j', async (tapCount, expectedMethods) => {
  installTestServices();
  const store = createAppStore();
  const adapter = jest.fn(async (config) => ({ config, status: 200, data: {} }));
  httpClient.defaults.adapter = adapter;

  const taps = Array.from({ length: tapCount }, (_, index) =>
    store.dispatch(changeReaction({ postId: 'post', name: 'like', isActive: index % 2 === 0 })),
  );
  await Promise.all(taps);
  expect(adapter.mock.calls.map(([{ method }]) => method)).toEqual(expectedMethods);
});

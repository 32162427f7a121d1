import { installTestServices } from '@/test/test-services';
import { createReadCache } from './read-cache';

const ENTRY = 'ə'.repeat(50 * 1024);

async function writeEntries(count) {
  const cache = createReadCache('account');
  for (let index = 0; index < count; index++) await cache.write(`entry-${index}`, ENTRY);
}

beforeEach(() => void installTestServices());

it('loads 3 MB after a restart', async () => {
  await writeEntries(31);
  const cache = createReadCache('account');
  const entries = await Promise.all(
    Array.from({ length: 31 }, (_, index) => cache.read(`entry-${index}`)),
  );
  expect(entries.filter((entry) => entry === ENTRY)).toHaveLength(31);
});

it('evicts the oldest entries past 4 MB', async () => {
  await writeEntries(45);
  const cache = createReadCache('account');
  expect(await cache.read('entry-4')).toBeUndefined();
  expect(await cache.read('entry-5')).toBe(ENTRY);
});

it("keeps one account's entries from another", async () => {
  await writeEntries(1);
  expect(await createReadCache('other-account').read('entry-0')).toBeUndefined();
});

it('ignores a write after it is closed', async () => {
  const cache = createReadCache('account');
  await cache.close();
  await cache.write('entry', ENTRY);
  expect(await cache.read('entry')).toBeUndefined();
});

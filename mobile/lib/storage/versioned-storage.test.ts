import { installTestServices } from '@/test/test-services';
import { readRecord, writeRecord } from './versioned-storage';

const migrations = [(text) => ({ text }), (draft) => ({ ...draft, photos: [] })];

beforeEach(() => void installTestServices());

it('migrates a value that an earlier release stored', async () => {
  await writeRecord({ key: 'draft' }, 'Salam');
  expect(await readRecord({ key: 'draft', migrations })).toEqual({ text: 'Salam', photos: [] });
});

it('leaves a current value unchanged', async () => {
  const draft = { text: 'Salam', photos: ['a'] };
  await writeRecord({ key: 'draft', migrations }, draft);
  expect(await readRecord({ key: 'draft', migrations })).toEqual(draft);
});

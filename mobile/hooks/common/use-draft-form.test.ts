import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { CodedError } from '@/lib/api/app-error';
import { hasUnsentData } from '@/lib/storage/account-storage';
import { installTestServices } from '@/test/test-services';
import { useDraftForm } from './use-draft-form';

jest.mock('./use-account', () => ({ useAccount: () => ({ id: 'member' }) }));

const schema = z.object({ text: z.string(), clientId: z.string() });

async function renderForm({
  clientId = 'first',
  onSubmit = async () => {},
  isConfirmed = true,
} = {}) {
  const { result } = renderHook(() =>
    useDraftForm({
      schema,
      defaultValues: { text: '', clientId },
      draft: { key: 'note' },
      confirmSubmit: async () => isConfirmed,
      onSubmit,
    }),
  );
  await act(async () => {});
  return {
    values: result.current.form.getValues(),
    typeText: (text: string) => act(async () => result.current.form.setValue('text', text)),
    submitForm: () => act(() => result.current.submit()),
  };
}

beforeEach(() => void installTestServices());

it('restores the text and clientId of a failed submission', async () => {
  const form = await renderForm({ onSubmit: () => Promise.reject(new CodedError('timeout')) });
  await form.typeText('Salam');
  await form.submitForm();

  const { values } = await renderForm({ clientId: 'second' });
  expect(values).toEqual({ text: 'Salam', clientId: 'first' });
});

it('keeps the draft when the confirmation is declined', async () => {
  const form = await renderForm({ isConfirmed: false });
  await form.typeText('Salam');
  await form.submitForm();

  expect((await renderForm()).values.text).toBe('Salam');
});

it('deletes the draft after a successful submission', async () => {
  const form = await renderForm();
  await form.typeText('Salam');
  await form.submitForm();

  expect(await hasUnsentData('member')).toBe(false);
});

it('deletes a restored draft when its text is cleared', async () => {
  await (await renderForm()).typeText('Salam');
  await (await renderForm({ clientId: 'second' })).typeText('');

  expect(await hasUnsentData('member')).toBe(false);
});

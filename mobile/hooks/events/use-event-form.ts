import type { CommunityEvent } from '@eloba/contract/events';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormDraft } from '@/hooks/common/use-form-draft';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { CodedError, toAppError } from '@/lib/api/app-error';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigation';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { saveWithPhoto } from '@/lib/upload/save-with-photo';
import {
  type EventFormOutput,
  eventFormSchema,
  toEventFormErrors,
  toEventFormValues,
} from '@/schema/event.schema';
import { useCreateEventMutation, useUpdateEventMutation } from '@/store/api/events-api';

function throwFormError(cause: unknown): never {
  const { code, fields } = toAppError(cause);
  throw new CodedError(code, fields && toEventFormErrors(fields));
}

/** The form that edits `event`, or creates one in `groupId`. Its draft is kept until it is saved. */
export function useEventForm(groupId: string, event?: CommunityEvent) {
  const { t } = useTranslation();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [defaultValues] = useState(() => toEventFormValues(event));
  const { form, ...formState } = useZodForm(eventFormSchema, defaultValues, saveEvent);
  const { deleteDraft } = useFormDraft(form, { key: `event/${event?.id ?? groupId}` });

  async function saveEvent({ cover, clientId, ...fields }: EventFormOutput): Promise<void> {
    const savedEvent = await saveWithPhoto(cover, (coverKey) =>
      event
        ? updateEvent({ ...fields, coverKey, id: event.id }).unwrap()
        : createEvent({ ...fields, coverKey, groupId, clientId }).unwrap(),
    ).catch(throwFormError);
    await deleteDraft();
    if (event) navigateBack();
    else router.replace(`/events/${savedEvent.id}`);
  }

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: t('events.form.discardTitle'),
      confirmLabel: t('events.form.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const cover = form.getValues('cover');
    await deleteDraft();
    if (cover && typeof cover !== 'string') await deleteLocalFile(cover);
    navigateBack();
  }

  return { ...formState, isDirty: form.formState.isDirty, discardDraft };
}

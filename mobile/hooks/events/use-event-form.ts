import type { CommunityEvent } from '@eloba/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { CodedError, toAppError } from '@/lib/api/app-error';
import { requestConfirmation } from '@/lib/confirmation';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { saveWithPhoto } from '@/lib/upload/save-with-photo';
import {
  type EventFormOutput,
  eventFormSchema,
  toEventFormErrors,
  toEventFormValues,
} from '@/schema/event.schema';
import { useCreateEventMutation, useUpdateEventMutation } from '@/store/api/events-api';
import { useScreenRouter } from '../common/use-screen-router';

function throwFormError(cause: unknown): never {
  const { code, fields } = toAppError(cause);
  throw new CodedError(code, fields && toEventFormErrors(fields));
}

/** The form that edits `event`, or creates one in `groupId`. Its draft is kept until it is saved. */
export function useEventForm(groupId: string, event?: CommunityEvent) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [defaultValues] = useState(() => toEventFormValues(event));
  const { form, deleteDraft, ...formState } = useDraftForm({
    schema: eventFormSchema,
    defaultValues,
    draft: { key: `event/${event?.id ?? groupId}` },
    onSubmit: saveEvent,
    onSuccess: ({ id }) => (event ? screenRouter.goBack() : screenRouter.replace(`/events/${id}`)),
  });

  function saveEvent({ cover, clientId, ...fields }: EventFormOutput): Promise<CommunityEvent> {
    return saveWithPhoto(cover, (coverKey) =>
      event
        ? updateEvent({ ...fields, coverKey, id: event.id }).unwrap()
        : createEvent({ ...fields, coverKey, groupId, clientId }).unwrap(),
    ).catch(throwFormError);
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
    screenRouter.goBack();
  }

  return { ...formState, isDirty: form.formState.isDirty, discardDraft };
}

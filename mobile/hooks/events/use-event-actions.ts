import type { CommunityEvent } from '@eloba/contract/events';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';
import { useCancelEventMutation, useDeleteEventMutation } from '@/store/api/events-api';
import { useScreenRouter } from '../common/use-screen-router';

/** Each action asks for confirmation first, and rejects when its request fails. */
export function useEventActions(event: CommunityEvent) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const [cancelEvent] = useCancelEventMutation();
  const [deleteEvent] = useDeleteEventMutation();

  async function confirmCancel() {
    const isConfirmed = await requestConfirmation({
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      confirmLabel: t('events.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelEvent(event.id).unwrap();
  }

  async function confirmDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('events.deleteTitle'),
      message: t('events.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEvent(event.id).unwrap();
    showToast(t('events.deleted'));
    screenRouter.goBack();
  }

  return { confirmCancel, confirmDelete };
}

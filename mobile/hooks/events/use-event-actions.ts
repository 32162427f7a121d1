import type { CommunityEvent } from '@eloba/contract/events';
import { useTranslation } from 'react-i18next';
import { runConfirmedAction } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';
import { useCancelEventMutation, useDeleteEventMutation } from '@/store/api/events-api';
import { useScreenRouter } from '../common/use-screen-router';

export function useEventActions(event: CommunityEvent) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const [cancelEvent] = useCancelEventMutation();
  const [deleteEvent] = useDeleteEventMutation();

  function confirmCancel() {
    const confirmation = {
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      confirmLabel: t('events.cancel'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, () => cancelEvent(event.id).unwrap());
  }

  function confirmDelete() {
    const confirmation = {
      title: t('events.deleteTitle'),
      message: t('events.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, async () => {
      await deleteEvent(event.id).unwrap();
      showToast(t('events.deleted'));
      screenRouter.goBack();
    });
  }

  return { confirmCancel, confirmDelete };
}

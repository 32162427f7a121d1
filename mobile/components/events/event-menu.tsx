import type { CommunityEvent } from '@eloba/contract/events';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet, type ReportSheetTarget } from '@/components/moderation/report-sheet';
import { MenuButton } from '@/components/ui/menu-button';
import { useAccount } from '@/hooks/common/use-account';
import { useEventActions } from '@/hooks/events/use-event-actions';
import { useIsGroupAdmin } from '@/hooks/groups/use-is-group-admin';
import { getEventPhase } from '@/lib/events/event-time';
import { useGetGroupQuery } from '@/store/api/groups-api';

export function EventMenu({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation();
  const [reportTarget, setReportTarget] = useState<ReportSheetTarget | null>(null);
  const { confirmCancel, confirmDelete } = useEventActions(event);
  const isGroupAdmin = useIsGroupAdmin(useGetGroupQuery(event.groupId).currentData);
  const isOrganizer = useAccount().id === event.organizer.id;
  const canEdit = isOrganizer && getEventPhase(event) === 'open';
  // An organiser cancels first, so that attendees can still open the event and see its status.
  const canDelete = isOrganizer ? !canEdit : isGroupAdmin;

  return (
    <>
      <MenuButton
        title={t('events.event')}
        actions={[
          canEdit && {
            label: t('events.edit'),
            icon: 'create-outline',
            onPress: () => router.push(`/events/${event.id}/edit`),
          },
          canEdit && {
            label: t('events.cancel'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: confirmCancel,
          },
          !isOrganizer && {
            label: t('common.report'),
            icon: 'flag-outline',
            onPress: () => setReportTarget({ type: 'event', id: event.id }),
          },
          canDelete && {
            label: t('events.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

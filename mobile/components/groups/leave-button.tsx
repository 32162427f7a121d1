import type { Group } from '@eloba/contract/groups';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { usePreference } from '@/hooks/common/use-preference';
import { runConfirmedAction } from '@/lib/confirmation';
import { useLeaveGroupMutation } from '@/store/api/groups-api';

export function LeaveButton({ group }: { group: Group }) {
  const { t } = useTranslation();
  const name = group.names[usePreference('language')];
  const [leaveGroup, { isLoading }] = useLeaveGroupMutation();

  function confirmLeave() {
    const confirmation = {
      title: t('groups.leaveTitle', { name }),
      message: t(
        group.membership?.role === 'admin' ? 'groups.leaveAsAdmin' : 'groups.leaveMessage',
      ),
      confirmLabel: t('groups.leave'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, () => leaveGroup(group.id).unwrap());
  }

  return (
    <Button
      isCompact
      variant="outline"
      label={t('groups.leave')}
      accessibilityLabel={t('groups.leaveNamed', { name })}
      isLoading={isLoading}
      onPress={confirmLeave}
    />
  );
}

import type { Group } from '@eloba/contract/groups';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { usePreference } from '@/hooks/common/use-preference';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast } from '@/lib/toast';
import { useJoinGroupMutation, useLeaveGroupMutation } from '@/store/api/groups-api';

/** Joins the group, or leaves it after a confirmation. */
export function JoinButton({ group, isIconOnly }: { group: Group; isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const name = group.names[usePreference('language')];
  const [joinGroup, joinRequest] = useJoinGroupMutation();
  const [leaveGroup, leaveRequest] = useLeaveGroupMutation();
  // A recycled list row can show another group while a request is pending.
  const isLoading = [joinRequest, leaveRequest].some(
    (request) => request.isLoading && request.originalArgs === group.id,
  );

  async function confirmLeave() {
    const isConfirmed = await requestConfirmation({
      title: t('groups.leaveTitle', { name }),
      message: t(
        group.membership?.role === 'admin' ? 'groups.leaveAsAdmin' : 'groups.leaveMessage',
      ),
      confirmLabel: t('groups.leave'),
      isDestructive: true,
    });
    if (isConfirmed) await leaveGroup(group.id).unwrap().catch(showErrorToast);
  }

  if (group.membership) {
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

  const joinLabel = t('groups.joinNamed', { name });
  const submitJoin = () => joinGroup(group.id).unwrap().catch(showErrorToast);
  return isIconOnly ? (
    <IconButton
      icon="add"
      tone="onAccent"
      label={joinLabel}
      isDisabled={isLoading}
      onPress={submitJoin}
    />
  ) : (
    <Button
      isCompact
      label={t('groups.join')}
      accessibilityLabel={joinLabel}
      isLoading={isLoading}
      onPress={submitJoin}
    />
  );
}

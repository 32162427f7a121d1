import type { Group } from '@eloba/contract/groups';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { usePreference } from '@/hooks/common/use-preference';
import { showErrorToast } from '@/lib/toast';
import { useJoinGroupMutation } from '@/store/api/groups-api';

export function JoinButton({ group, isIconOnly }: { group: Group; isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const name = group.names[usePreference('language')];
  const [joinGroup, request] = useJoinGroupMutation();
  // A recycled list row can show another group while a request is pending.
  const isLoading = request.isLoading && request.originalArgs === group.id;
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

import type { Group } from '@eloba/contract/groups';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/switch-row';
import { showErrorToast } from '@/lib/toast';
import { useSetMembershipHiddenMutation } from '@/store/api/groups-api';

/** Not optimistic: the switch must never show a privacy setting that the server does not have. */
export function HideMembershipSwitch({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [setMembershipHidden] = useSetMembershipHiddenMutation();
  return (
    <SwitchRow
      icon="eye-off-outline"
      title={t('groups.hideMe')}
      subtitle={t('groups.hideMeHint')}
      isOn={group.membership?.isHidden ?? false}
      onChange={(isHidden) =>
        setMembershipHidden({ groupId: group.id, isHidden }).unwrap().catch(showErrorToast)
      }
    />
  );
}

import type { ThreadMember } from '@eloba/contract/chats';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/action-sheet';
import { useLastPresentValue } from '@/hooks/common/use-last-present-value';
import { runConfirmedAction } from '@/lib/confirmation';
import { showErrorToast } from '@/lib/toast';
import {
  useRemoveThreadMemberMutation,
  useSetThreadMemberRoleMutation,
} from '@/store/api/chats-api';

interface MemberActionsProps {
  threadId: string;
  /** The sheet is open while this is set. */
  selectedMember: ThreadMember | null;
  onClose(): void;
}

export function MemberActions({ threadId, selectedMember, onClose }: MemberActionsProps) {
  const { t } = useTranslation();
  const member = useLastPresentValue(selectedMember);
  const [setRole] = useSetThreadMemberRoleMutation();
  const [removeMember] = useRemoveThreadMemberMutation();
  if (!member) return null;
  const { id: userId, displayName: name } = member;
  const nextRole = member.role === 'admin' ? 'member' : 'admin';

  function confirmRemoval() {
    const confirmation = {
      title: t('chats.group.removeTitle'),
      message: t('chats.group.removeMessage', { name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, () => removeMember({ threadId, userId }).unwrap());
  }

  return (
    <ActionSheet
      title={name}
      isOpen={selectedMember !== null}
      onClose={onClose}
      actions={[
        {
          label: t(nextRole === 'admin' ? 'chats.group.promote' : 'chats.group.demote'),
          icon: 'shield-checkmark-outline',
          onPress: () =>
            setRole({ threadId, userId, role: nextRole }).unwrap().catch(showErrorToast),
        },
        {
          label: t('chats.group.remove'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}

import type { Thread } from '@eloba/contract/chats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useBlockUser } from '@/hooks/people/use-block-user';
import { showErrorToast, showToast } from '@/lib/toast';
import { useSetThreadMutedMutation } from '@/store/api/chats-api';

export function ThreadMenu({ thread, onOpenDetails }: { thread: Thread; onOpenDetails?(): void }) {
  const { t } = useTranslation();
  const { id: threadId, peer, isMuted, isBlocker } = thread;
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const [setThreadMuted] = useSetThreadMutedMutation();
  const { blockUser, unblockUser } = useBlockUser();
  const closeSheet = () => setOpenSheet(null);

  function toggleMute() {
    setThreadMuted({ threadId, isMuted: !isMuted })
      .unwrap()
      .then(() => showToast(t(isMuted ? 'chats.unmuted' : 'chats.muted')), showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreActions')}
        size={34}
        isPlain
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        title={t('common.moreActions')}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          onOpenDetails !== undefined && {
            label: t(`chats.details.${thread.kind}`),
            icon: peer ? 'person-outline' : 'people-outline',
            onPress: onOpenDetails,
          },
          {
            label: t(isMuted ? 'chats.unmute' : 'chats.mute'),
            icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
            onPress: toggleMute,
          },
          peer !== null && {
            label: t('common.report'),
            icon: 'flag-outline',
            onPress: () => setOpenSheet('report'),
          },
          peer !== null && {
            label: t(isBlocker ? 'people.unblock.action' : 'people.block.action'),
            icon: 'ban-outline',
            isDestructive: !isBlocker,
            onPress: () => (isBlocker ? unblockUser(peer) : blockUser(peer)),
          },
        ]}
      />
      <ReportSheet
        target={peer && openSheet === 'report' ? { type: 'user', id: peer.id } : null}
        onClose={closeSheet}
      />
    </>
  );
}

import type { Thread } from '@eloba/contract/chats';
import type { Message } from '@eloba/contract/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet, type ReportSheetTarget } from '@/components/moderation/report-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { useAccount } from '@/hooks/common/use-account';
import { useLastPresentValue } from '@/hooks/common/use-last-present-value';
import { type ChatMessage, isStoredMessage } from '@/lib/chats/message-items';
import type { OutboxEntry } from '@/lib/chats/outbox';
import { runConfirmedAction } from '@/lib/confirmation';
import { copyText } from '@/lib/copy-text';
import { showErrorToast } from '@/lib/toast';
import { useDeleteMessageMutation } from '@/store/api/chats-api';
import { useAppDispatch } from '@/store/hooks';
import { getChatSession } from '@/store/thunks/chat-session';

interface MessageActionsProps {
  thread: Thread;
  /** The sheet is open while this is set. */
  selectedMessage: ChatMessage | null;
  onReply?(message: Message): void;
  onClose(): void;
}

export function MessageActions({ thread, selectedMessage, onReply, onClose }: MessageActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const shownMessage = useLastPresentValue(selectedMessage);
  const [reportTarget, setReportTarget] = useState<ReportSheetTarget | null>(null);
  const [deleteMessage] = useDeleteMessageMutation();
  if (!shownMessage) return null;

  function confirmDeletion({ id }: Message) {
    const confirmation = {
      title: t('chats.deletion.title'),
      message: t('chats.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, () => deleteMessage(id).unwrap());
  }

  const listMessageActions = (message: Message): (SheetAction | false)[] => [
    onReply !== undefined && {
      label: t('chats.reply'),
      icon: 'arrow-undo-outline',
      onPress: () => onReply(message),
    },
    message.senderId !== account.id && {
      label: t('common.report'),
      icon: 'flag-outline',
      onPress: () => setReportTarget({ type: 'message', id: message.id }),
    },
    (message.senderId === account.id || thread.isAdmin) && {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => confirmDeletion(message),
    },
  ];

  const listEntryActions = (entry: OutboxEntry): (SheetAction | false)[] => [
    entry.refusalCode !== undefined && {
      label: t('common.retry'),
      icon: 'refresh',
      onPress: () => dispatch(getChatSession()).outbox.addEntry(entry).catch(showErrorToast),
    },
    {
      label: t('chats.discard'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => dispatch(getChatSession()).outbox.discardEntry(entry).catch(showErrorToast),
    },
  ];

  return (
    <>
      <ActionSheet
        title={t('chats.message')}
        isOpen={selectedMessage !== null}
        onClose={onClose}
        actions={[
          shownMessage.type === 'text' && {
            label: t('chats.copy'),
            icon: 'copy-outline',
            onPress: () => copyText(shownMessage.body),
          },
          ...(isStoredMessage(shownMessage)
            ? listMessageActions(shownMessage)
            : listEntryActions(shownMessage)),
        ]}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

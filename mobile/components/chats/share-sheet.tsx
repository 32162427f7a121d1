import type { Thread } from '@eloba/contract/chats';
import { MAX_MESSAGE_LENGTH } from '@eloba/contract/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Input } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import { useSelection } from '@/hooks/chats/use-selection';
import { useLastPresentValue } from '@/hooks/common/use-last-present-value';
import { copyText } from '@/lib/copy-text';
import { getServices } from '@/lib/services';
import { showErrorToast, showToast } from '@/lib/toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/slices/connection';
import { queueMessage } from '@/store/thunks/chat-session';
import { ThreadPicker } from './thread-picker';

interface ShareTarget {
  type: 'post' | 'listing';
  id: string;
  url: string;
}

interface SendFormProps {
  target: ShareTarget;
  threadIds: string[];
  onSent(): void;
}

function SendForm({ target, threadIds, onSent }: SendFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [note, setNote] = useState('');
  const [isSending, setIsSending] = useState(false);

  async function sendCards() {
    setIsSending(true);
    try {
      for (const threadId of threadIds) {
        await dispatch(queueMessage(threadId, { type: target.type, body: target.id }));
        if (note.trim()) await dispatch(queueMessage(threadId, { type: 'text', body: note }));
      }
      showToast(t(isOffline ? 'chats.share.queued' : 'chats.status.sent'));
      onSent();
    } catch (error) {
      setIsSending(false);
      showErrorToast(error);
    }
  }

  return (
    <>
      <Input
        label={t('chats.share.note')}
        placeholder={t('chats.share.note')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <Button
        label={t('chats.share.send', { total: threadIds.length })}
        isLoading={isSending}
        onPress={sendCards}
      />
    </>
  );
}

function ShareContent({ target, onClose }: { target: ShareTarget; onClose(): void }) {
  const { t } = useTranslation();
  const selection = useSelection<Thread>();
  return (
    <>
      <ThreadPicker selection={selection} />
      <View className="gap-2 border-t border-border px-gutter py-3">
        {selection.ids.length > 0 ? (
          <SendForm target={target} threadIds={selection.ids} onSent={onClose} />
        ) : (
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('chats.share.copyLink')}
              icon="link-outline"
              variant="tinted"
              className="grow px-3"
              onPress={() => copyText(target.url).then(onClose)}
            />
            <Button
              label={t('chats.share.otherApps')}
              icon="share-outline"
              variant="tinted"
              className="grow px-3"
              onPress={() => getServices().shareText(target.url).then(onClose, showErrorToast)}
            />
          </View>
        )}
      </View>
    </>
  );
}

/** Open while `target` is set. */
export function ShareSheet({ target, onClose }: { target: ShareTarget | null; onClose(): void }) {
  const { t } = useTranslation();
  const type = useLastPresentValue(target?.type);
  const id = useLastPresentValue(target?.id);
  const url = useLastPresentValue(target?.url);
  if (!type || !id || !url) return null;
  return (
    <Sheet title={t('common.share')} height="70%" isOpen={target !== null} onClose={onClose}>
      <ShareContent key={id} target={{ type, id, url }} onClose={onClose} />
    </Sheet>
  );
}

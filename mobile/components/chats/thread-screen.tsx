import { canSendTo, type Thread } from '@eloba/contract/chats';
import type { Message } from '@eloba/contract/messages';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { getVisibleData, QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Notice } from '@/components/ui/notice';
import { useThread } from '@/hooks/chats/use-thread';
import { useBottomInset } from '@/hooks/common/use-bottom-inset';
import type { ChatMessage } from '@/lib/chats/message-items';
import { MessageActions } from './message-actions';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';
import { ChatRequestCard } from './chat-request-card';
import { ThreadHeader } from './thread-header';

function Conversation({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(null);
  const [repliedMessage, setRepliedMessage] = useState<Message | null>(null);
  const canSend = canSendTo(thread);

  return (
    <>
      <MessageList thread={thread} onSelectMessage={setSelectedMessage} />
      <View className="gap-2 px-3 pb-2 pt-1" style={{ marginBottom: bottomInset }}>
        {canSend ? (
          <>
            <ChatRequestCard thread={thread} />
            <MessageComposer
              thread={thread}
              repliedMessage={repliedMessage}
              onClearReply={() => setRepliedMessage(null)}
            />
          </>
        ) : (
          <Notice
            icon="ban-outline"
            message={t(thread.isBlocked ? 'chats.blocked' : 'chats.errors.recipient_unavailable')}
          />
        )}
      </View>
      <MessageActions
        thread={thread}
        selectedMessage={selectedMessage}
        onReply={canSend ? setRepliedMessage : undefined}
        onClose={() => setSelectedMessage(null)}
      />
    </>
  );
}

export function ThreadScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const bottomInset = useBottomInset();
  const query = useThread(id);
  const visibleThread = getVisibleData(query);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={StyleSheet.absoluteFill}
    >
      <Screen
        title={t('common.tabs.chats')}
        header={visibleThread && <ThreadHeader thread={visibleThread} />}
      >
        <QueryView query={query}>{(thread) => <Conversation key={id} thread={thread} />}</QueryView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

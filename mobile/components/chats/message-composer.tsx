import type { Thread } from '@eloba/contract/chats';
import { type Message, messageTextSchema } from '@eloba/contract/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useVoiceNoteRequest } from '@/hooks/calls/use-voice-note-request';
import { useMessageDraft } from '@/hooks/chats/use-message-draft';
import { useMessageSender } from '@/hooks/chats/use-message-sender';
import { useRecorder } from '@/hooks/sounds/use-recorder';
import { translateFieldError } from '@/lib/api/app-error';
import { showComposerError } from '@/lib/chats/show-composer-error';
import type { MessageContent } from '@/store/thunks/chat-session';
import { AttachButton } from './attach-button';
import { ListingCard } from './message-cards';
import { MessageInput } from './message-input';
import { RecordingStatus } from './recording-status';
import { ReplyQuote } from './reply-quote';

interface MessageComposerProps {
  thread: Thread;
  repliedMessage: Message | null;
  onClearReply(): void;
}

interface AttachmentProps {
  removeLabel: string;
  onRemove(): void;
  children: ReactNode;
}

/** What the next message refers to, shown above the input. */
function Attachment({ removeLabel, onRemove, children }: AttachmentProps) {
  return (
    <View className="flex-row items-center pl-1 pt-1">
      <View className="flex-1">{children}</View>
      <IconButton icon="close" label={removeLabel} size={32} isPlain onPress={onRemove} />
    </View>
  );
}

export function MessageComposer({ thread, repliedMessage, onClearReply }: MessageComposerProps) {
  const { t } = useTranslation();
  const { text, changeText } = useMessageDraft(thread);
  const { listingId, clearListing, sendMessages } = useMessageSender(thread.id);
  const recorder = useRecorder();
  const startRecording = () => recorder.startRecording().catch(showComposerError);
  useVoiceNoteRequest(thread.id, startRecording);
  const body = text.trim();
  const textErrorCode = body && messageTextSchema.safeParse(body).error?.issues[0]?.message;
  const hasContent = body !== '' || recorder.isRecording;

  async function sendContents([first, ...others]: MessageContent[]) {
    if (!first) return;
    await sendMessages([{ ...first, replyToSeq: repliedMessage?.seq }, ...others]);
    onClearReply();
  }

  async function sendText() {
    changeText('');
    try {
      await sendContents([{ type: 'text', body }]);
    } catch (error) {
      changeText(text);
      throw error;
    }
  }

  async function runMainAction() {
    if (!hasContent) return startRecording();
    if (!recorder.isRecording) return sendText();
    await sendContents([{ type: 'voice', body: '', ...(await recorder.finishRecording()) }]);
  }

  return (
    <View className="gap-1 rounded-[26px] border border-border bg-surface p-1.5 shadow-floating">
      {listingId !== undefined && (
        <Attachment removeLabel={t('chats.removeListing')} onRemove={clearListing}>
          <ListingCard id={listingId} />
        </Attachment>
      )}
      {repliedMessage && (
        <Attachment removeLabel={t('chats.cancelReply')} onRemove={onClearReply}>
          <ReplyQuote threadId={thread.id} seq={repliedMessage.seq} />
        </Attachment>
      )}
      {textErrorCode ? <Notice tone="danger" message={translateFieldError(textErrorCode)} /> : null}
      <View className="flex-row items-end gap-1">
        {recorder.isRecording ? (
          <RecordingStatus
            durationSec={recorder.durationSec}
            onCancel={() => recorder.cancelRecording().catch(showComposerError)}
          />
        ) : (
          <>
            <AttachButton
              onRecord={startRecording}
              onPick={(files) =>
                sendContents(files.map((file) => ({ type: 'image', body: '', file })))
              }
            />
            <MessageInput text={text} repliedSeq={repliedMessage?.seq} onChangeText={changeText} />
          </>
        )}
        <IconButton
          icon={hasContent ? 'arrow-up' : 'mic-outline'}
          label={t(hasContent ? 'chats.send' : 'chats.voice.record')}
          tone="onAccent"
          size={42}
          isDisabled={Boolean(textErrorCode)}
          onPress={() => runMainAction().catch(showComposerError)}
        />
      </View>
    </View>
  );
}

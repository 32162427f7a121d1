import type { Thread } from '@eloba/contract/chats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useBlockUser } from '@/hooks/people/use-block-user';
import { showErrorToast } from '@/lib/toast';
import { useAcceptThreadMutation } from '@/store/api/chats-api';

/** The recipient's choices about a stranger's first messages. */
export function ChatRequestCard({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { peer, lastMessage } = thread;
  const [acceptThread, { isLoading }] = useAcceptThreadMutation();
  const { blockUser } = useBlockUser();
  const [isReporting, setIsReporting] = useState(false);
  // On a small phone, the card and the keyboard together would push the input off the screen.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  if (thread.request !== 'received' || !peer || !lastMessage) return null;

  return (
    <Card className={isKeyboardOpen ? 'hidden' : 'px-3 py-3'}>
      <Text variant="caption" tone="muted" className="text-center">
        {t('chats.request.explanation', { name: peer.displayName })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('people.block.action')}
          variant="dangerOutline"
          isCompact
          className="grow px-2"
          onPress={() => blockUser(peer)}
        />
        <Button
          label={t('common.report')}
          variant="outline"
          isCompact
          className="grow px-2"
          onPress={() => setIsReporting(true)}
        />
        <Button
          label={t('chats.request.accept')}
          isCompact
          isLoading={isLoading}
          className="grow px-2"
          onPress={() => acceptThread(thread.id).unwrap().catch(showErrorToast)}
        />
      </View>
      <ReportSheet
        target={isReporting ? { type: 'message', id: lastMessage.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </Card>
  );
}

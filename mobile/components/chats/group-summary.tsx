import type { Thread } from '@eloba/contract/chats';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Eyebrow } from '@/components/ui/eyebrow';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatThreadStatus, formatThreadTitle } from '@/lib/chats/format-chat';
import { useUpdateThreadMutation } from '@/store/api/chats-api';
import { GroupForm } from './group-form';
import { ThreadAvatar } from './thread-avatar';

export function GroupSummary({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const [updateThread] = useUpdateThreadMutation();
  const closeEditor = () => setIsEditing(false);

  return (
    <View className="gap-5 pb-2">
      <View className="items-center gap-3">
        <ThreadAvatar thread={thread} size={88} />
        <Text variant="title" className="text-center">
          {formatThreadTitle(thread)}
        </Text>
      </View>
      {thread.isAdmin && (
        <Section>
          <Row
            title={t('chats.group.details')}
            icon="create-outline"
            onPress={() => setIsEditing(true)}
          />
          <Row
            title={t('chats.group.addMembers')}
            subtitle={t('chats.group.historyNotice')}
            icon="person-add-outline"
            onPress={() => router.push(`/chats/${thread.id}/add`)}
          />
        </Section>
      )}
      <Eyebrow text={formatThreadStatus(thread)} tone="muted" />
      <Sheet title={t('chats.group.details')} isOpen={isEditing} onClose={closeEditor}>
        <GroupForm
          draftKey={`group-chat/${thread.id}`}
          defaultValues={{ name: thread.name, photo: thread.photoUrl }}
          submitLabel={t('common.save')}
          onSave={(details) => updateThread({ threadId: thread.id, ...details }).unwrap()}
          onSaved={closeEditor}
        />
      </Sheet>
    </View>
  );
}

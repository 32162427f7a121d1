import type { UserSummary } from '@eloba/contract/people';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useSelection } from '@/hooks/chats/use-selection';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { useCreateThreadMutation } from '@/store/api/chats-api';
import { ContactPicker } from './contact-picker';
import { GroupForm } from './group-form';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const selection = useSelection<UserSummary>();
  const [clientId] = useState(randomUUID);
  const [isNaming, setIsNaming] = useState(false);
  const [createThread] = useCreateThreadMutation();
  const memberIds = selection.ids;

  return (
    <Screen
      title={t('chats.newGroup')}
      footer={
        <Button
          label={t('chats.group.continue', { total: memberIds.length })}
          isDisabled={memberIds.length === 0}
          onPress={() => setIsNaming(true)}
        />
      }
    >
      <ContactPicker selection={selection} />
      <Sheet title={t('chats.group.details')} isOpen={isNaming} onClose={() => setIsNaming(false)}>
        <GroupForm
          draftKey="group-chat/new"
          defaultValues={{ name: '', photo: null }}
          submitLabel={t('chats.group.create')}
          onSave={(details) =>
            createThread({ kind: 'group', memberIds, clientId, ...details }).unwrap()
          }
          onSaved={({ id }) => screenRouter.replace(`/chats/${id}`)}
        />
      </Sheet>
    </Screen>
  );
}

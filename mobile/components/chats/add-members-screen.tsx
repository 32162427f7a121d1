import type { UserSummary } from '@eloba/contract/people';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useSelection } from '@/hooks/chats/use-selection';
import { useThread } from '@/hooks/chats/use-thread';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { showErrorToast } from '@/lib/toast';
import { useAddThreadMembersMutation } from '@/store/api/chats-api';
import { ContactPicker } from './contact-picker';

export function AddMembersScreen() {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { id: threadId } = useLocalSearchParams<{ id: string }>();
  const query = useThread(threadId);
  const selection = useSelection<UserSummary>();
  const [addMembers, { isLoading }] = useAddThreadMembersMutation();
  const memberIds = selection.ids;

  return (
    <Screen
      title={t('chats.group.addMembers')}
      footer={
        <Button
          label={t('chats.group.add', { total: memberIds.length })}
          isDisabled={memberIds.length === 0}
          isLoading={isLoading}
          onPress={() =>
            addMembers({ threadId, memberIds }).unwrap().then(screenRouter.goBack, showErrorToast)
          }
        />
      }
    >
      <QueryView query={query}>
        {(thread) => <ContactPicker selection={selection} memberIds={thread.memberIds} />}
      </QueryView>
    </Screen>
  );
}

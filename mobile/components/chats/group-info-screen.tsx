import type { Thread, ThreadMember } from '@eloba/contract/chats';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { getVisibleData, QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { PersonRow } from '@/components/people/person-row';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useThread } from '@/hooks/chats/use-thread';
import { useAccount } from '@/hooks/common/use-account';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { runConfirmedAction } from '@/lib/confirmation';
import {
  useListThreadMembersInfiniteQuery,
  useRemoveThreadMemberMutation,
} from '@/store/api/chats-api';
import { GroupSummary } from './group-summary';
import { MemberActions } from './member-actions';

function MemberList({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useListThreadMembersInfiniteQuery(thread.id);
  const [selectedMember, setSelectedMember] = useState<ThreadMember | null>(null);

  function renderMember({ item: member }: { item: ThreadMember }) {
    const menuButton = (
      <IconButton
        icon="ellipsis-horizontal"
        label={`${t('common.moreActions')}: ${member.displayName}`}
        size={34}
        isPlain
        onPress={() => setSelectedMember(member)}
      />
    );
    return (
      <PersonRow
        user={member}
        subtitle={member.role === 'admin' ? t('chats.group.admin') : undefined}
        trailing={thread.isAdmin && member.id !== account.id ? menuButton : undefined}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderMember}
        ListHeaderComponent={<GroupSummary thread={thread} />}
        empty={{ icon: 'people-outline', title: t('common.noResults') }}
      />
      <MemberActions
        threadId={thread.id}
        selectedMember={selectedMember}
        onClose={() => setSelectedMember(null)}
      />
    </>
  );
}

export function GroupInfoScreen() {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { id: threadId } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const query = useThread(threadId);
  const [removeMember, { isLoading }] = useRemoveThreadMemberMutation();

  function confirmLeave() {
    const confirmation = {
      title: t('chats.group.leaveTitle'),
      message: t('chats.group.leaveMessage'),
      confirmLabel: t('chats.group.leaveAction'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, async () => {
      await removeMember({ threadId, userId: account.id }).unwrap();
      screenRouter.dismissTo('/chats');
    });
  }

  return (
    <Screen
      title={t('chats.details.group')}
      footer={
        getVisibleData(query) && (
          <Button
            label={t('chats.group.leave')}
            variant="dangerOutline"
            isLoading={isLoading}
            onPress={confirmLeave}
          />
        )
      }
    >
      <QueryView query={query}>{(thread) => <MemberList thread={thread} />}</QueryView>
    </Screen>
  );
}

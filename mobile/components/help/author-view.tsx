import type { HelpOffer, HelpRequest } from '@eloba/contract/help';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { PersonRow } from '@/components/people/person-row';
import { Button } from '@/components/ui/button';
import { Eyebrow } from '@/components/ui/eyebrow';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useAuthorActions } from '@/hooks/help/use-author-actions';
import { formatTimeAgo } from '@/lib/format-time';
import { useListHelpOffersInfiniteQuery } from '@/store/api/help-api';
import { RequestDetails } from './request-details';

function OfferRow({ offer: { helper, threadId, createdAt } }: { offer: HelpOffer }) {
  const { t } = useTranslation();
  const chatButton = (
    <IconButton
      icon="chatbubble"
      tone="onAccent"
      label={t('help.chatWith', { name: helper.displayName })}
      onPress={() => router.push(`/chats/${threadId}`)}
    />
  );
  return <PersonRow user={helper} subtitle={formatTimeAgo(createdAt)} trailing={chatButton} />;
}

/** A request as its author sees it, above the offers that it has received. */
export function AuthorView({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const offersQuery = useListHelpOffersInfiniteQuery(request.id);
  const { renewRequest, resolveRequest, deleteRequest, isRenewing, isResolving, isDeleting } =
    useAuthorActions(request.id);
  const isOpen = request.status === 'open';

  const headerActions = (
    <>
      {isOpen && (
        <IconButton
          icon="create-outline"
          label={t('help.edit')}
          onPress={() => router.push(`/help/${request.id}/edit`)}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={t('help.delete')}
        isDisabled={isDeleting}
        onPress={deleteRequest}
      />
    </>
  );
  const footer = request.status !== 'resolved' && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        className="grow"
        label={t('help.renew')}
        isLoading={isRenewing}
        onPress={renewRequest}
      />
      <Button
        className="grow-[2]"
        icon="checkmark"
        label={t('help.resolve')}
        isLoading={isResolving}
        onPress={resolveRequest}
      />
    </View>
  );
  const waitingProps = {
    message: t('help.noOffersMessage'),
    action: {
      variant: 'dangerOutline',
      label: t('common.menu.emergency.title'),
      onPress: () => router.push('/emergency'),
    },
  } as const;

  return (
    <Screen title={t('help.ownRequest')} actions={headerActions} footer={footer}>
      <PagedList
        query={offersQuery}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            {!isOpen && <Notice icon="lock-closed-outline" message={t('help.endedForAuthor')} />}
            <RequestDetails request={request} />
            {request.offerCount > 0 && <Eyebrow text={t('help.offers')} tone="muted" />}
          </View>
        }
        empty={{
          icon: 'people-outline',
          title: t('help.noOffersTitle'),
          ...(isOpen && waitingProps),
        }}
        renderItem={({ item }) => <OfferRow offer={item} />}
      />
    </Screen>
  );
}

import type { Profile } from '@eloba/contract/people';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import { FollowButton } from './follow-button';

export function OwnProfileActions() {
  const { t } = useTranslation();
  return (
    <>
      <Button
        isCompact
        variant="outline"
        icon="create-outline"
        label={t('people.edit.open')}
        className="grow"
        onPress={() => router.push('/people/edit')}
      />
      <Button
        isCompact
        variant="outline"
        icon="musical-notes-outline"
        label={t('people.savedSounds')}
        className="grow"
        onPress={() => router.push('/sounds/saved')}
      />
    </>
  );
}

export function OtherProfileActions({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { openChat, isOpening } = useOpenChat(profile.id);
  return (
    <>
      <FollowButton user={profile} isFollowing={profile.isFollowing} className="grow" />
      <Button
        isCompact
        variant="outline"
        icon="chatbubble-outline"
        label={t('people.message')}
        className="grow"
        isLoading={isOpening}
        onPress={openChat}
      />
    </>
  );
}

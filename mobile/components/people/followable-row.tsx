import type { Person } from '@eloba/contract/people';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useAccount } from '@/hooks/common/use-account';
import { usePreference } from '@/hooks/common/use-preference';
import { useFollow } from '@/hooks/people/use-follow';
import { PersonRow } from './person-row';

/** The button has no text, which would leave a long name too little width on a small phone. */
export const FollowableRow = memo(function FollowableRow({ person }: { person: Person }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const isOwn = useAccount().id === person.id;
  const { isFollowing, toggleFollow } = useFollow(person.id, person.isFollowing);
  const followLabel = t(isFollowing ? 'people.isFollowing' : 'people.follow');
  const details = [person.homeCity?.names[language], isFollowing && followLabel];

  return (
    <PersonRow
      user={person}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        isOwn ? undefined : (
          <IconButton
            icon={isFollowing ? 'checkmark' : 'person-add'}
            tone={isFollowing ? 'accent' : 'onAccent'}
            label={`${followLabel}: ${person.displayName}`}
            onPress={toggleFollow}
          />
        )
      }
    />
  );
});

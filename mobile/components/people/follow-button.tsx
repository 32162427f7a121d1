import type { UserSummary } from '@eloba/contract/people';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAccount } from '@/hooks/common/use-account';
import { useFollow } from '@/hooks/people/use-follow';

interface FollowButtonProps {
  user: Pick<UserSummary, 'id' | 'displayName'>;
  /** The value that came with the record. A later change on this device overrides it. */
  isFollowing: boolean;
  className?: string;
}

/** Renders nothing for the member's own account. */
export function FollowButton({ user, className, ...props }: FollowButtonProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const { isFollowing, toggleFollow } = useFollow(user.id, props.isFollowing);
  if (user.id === account.id) return null;

  const label = t(isFollowing ? 'people.isFollowing' : 'people.follow');
  return (
    <Button
      isCompact
      label={label}
      accessibilityLabel={`${label}: ${user.displayName}`}
      variant={isFollowing ? 'tinted' : 'primary'}
      className={className}
      onPress={toggleFollow}
    />
  );
}

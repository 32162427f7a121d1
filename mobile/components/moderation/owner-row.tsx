import type { UserSummary } from '@eloba/contract/people';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';

interface OwnerRowProps {
  user: UserSummary;
  subtitle: string;
  /** Adds a ban button. */
  onBan?(): void;
}

/** The member whose content a queue card is about. */
export function OwnerRow({ user, subtitle, onBan }: OwnerRowProps) {
  const { t } = useTranslation();
  const banLabel = t('moderation.ban.named', { name: user.displayName });
  return (
    <Row
      className="-my-2"
      title={user.displayName}
      subtitle={subtitle}
      leading={<Avatar name={user.displayName} url={user.avatarUrl} size={48} />}
      trailing={
        onBan && <IconButton icon="ban-outline" tone="danger" label={banLabel} onPress={onBan} />
      }
      onPress={() => router.push(`/people/${user.id}`)}
    />
  );
}

import type { UserSummary } from '@eloba/contract/people';
import { PersonRow } from '@/components/people/person-row';
import { Spinner } from '@/components/ui/spinner';
import { useOpenChat } from '@/hooks/chats/use-open-chat';

interface RecipientRowProps {
  user: UserSummary;
  navigation: 'push' | 'replace';
}

/** Opens the direct thread with `user`. */
export function RecipientRow({ user, navigation }: RecipientRowProps) {
  const { openChat, isOpening } = useOpenChat(user.id, { navigation });
  return (
    <PersonRow user={user} trailing={isOpening ? <Spinner /> : undefined} onPress={openChat} />
  );
}
